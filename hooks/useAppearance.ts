import { createContext, useContext } from 'react';

import { type Palette, PALETTES, type ThemeName } from '@/constants/palette';

export interface AppAppearance {
  themeName: ThemeName;
  /** The system's Reduce Motion setting. Movement becomes a fade when it is on. */
  isMotionReduced: boolean;
  /** The system text size as a multiple of the default. */
  fontScale: number;
}

export const AppearanceContext = createContext<AppAppearance>({
  themeName: 'light',
  isMotionReduced: false,
  fontScale: 1,
});

export function useAppearance(): AppAppearance {
  return useContext(AppearanceContext);
}

export function usePalette(): Palette {
  return PALETTES[useAppearance().themeName];
}

const MAX_DECORATED_FONT_SCALE = 1.5;

/** Reports whether the system text is so large that decoration must yield its space. */
export function useIsTextLarge(): boolean {
  return useAppearance().fontScale > MAX_DECORATED_FONT_SCALE;
}
