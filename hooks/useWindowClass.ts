import { useWindowDimensions } from 'react-native';

import {
  COMPACT_HEIGHT_BREAKPOINT_DP,
  SPACING,
  TABLET_BREAKPOINT_DP,
} from '@/constants/dimensions';

export interface WindowClass {
  isTablet: boolean;
  isLandscape: boolean;
  /** True on a small phone, and on any phone in landscape. */
  isCompactHeight: boolean;
  /** Horizontal page margin, in dp. */
  pageMargin: number;
}

/** Classifies the current window for layout decisions. */
export function useWindowClass(): WindowClass {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_BREAKPOINT_DP;
  return {
    isTablet,
    isLandscape: width > height,
    isCompactHeight: height < COMPACT_HEIGHT_BREAKPOINT_DP,
    pageMargin: isTablet ? SPACING.xxl : SPACING.lg,
  };
}
