import type { ReactElement, ReactNode } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Entrance } from '@/components/ui/motion/Entrance';
import { MIN_TOUCH_TARGET_DP, RADIUS, SPACING } from '@/constants/dimensions';
import type { ColorToken } from '@/constants/palette';
import { usePalette } from '@/hooks/useAppearance';
import { useWindowClass } from '@/hooks/useWindowClass';

export interface FeedbackPanelProps {
  color: ColorToken;
  /** Covers only the left half of the window. */
  isHalfWidth: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const HEADER_HEIGHT_DP = MIN_TOUCH_TARGET_DP + SPACING.md;

/** Slides up over the bottom of the board, and never covers the session header. */
export function FeedbackPanel({
  color,
  isHalfWidth,
  onLayout,
  style,
  children,
}: FeedbackPanelProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { pageMargin } = useWindowClass();
  const panelStyle = {
    backgroundColor: palette[color],
    paddingLeft: insets.left + pageMargin,
    paddingRight: isHalfWidth ? pageMargin : insets.right + pageMargin,
    paddingTop: pageMargin,
    paddingBottom: Math.max(insets.bottom, pageMargin),
  };
  return (
    <DoubleTapGuard style={[styles.container, { paddingTop: insets.top + HEADER_HEIGHT_DP }]}>
      <Entrance
        effect="slide"
        testID="feedback-panel"
        style={[styles.frame, isHalfWidth && styles.halfWidthFrame, style]}
        onLayout={onLayout}
      >
        <View style={[styles.panel, isHalfWidth && styles.halfWidthPanel, panelStyle]}>
          {children}
        </View>
      </Entrance>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', overflow: 'hidden' },
  frame: { flexShrink: 1 },
  halfWidthFrame: { width: '50%' },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: '0 -4px 16px #00000014',
  },
  halfWidthPanel: { borderTopLeftRadius: 0 },
});
