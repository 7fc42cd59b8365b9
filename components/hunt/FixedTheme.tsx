import { type ReactElement, type ReactNode, useMemo } from 'react';

import type { ThemeName } from '@/constants/palette';
import { AppearanceContext, useAppearance } from '@/hooks/useAppearance';

interface FixedThemeProps {
  themeName: ThemeName;
  children: ReactNode;
}

/** Overrides the theme for content over a camera image or a picture, which no theme changes. */
export function FixedTheme({ themeName, children }: FixedThemeProps): ReactElement {
  const { isMotionReduced, fontScale } = useAppearance();
  const appearance = useMemo(
    () => ({ themeName, isMotionReduced, fontScale }),
    [themeName, isMotionReduced, fontScale],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}
