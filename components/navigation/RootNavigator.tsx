import { DarkTheme, DefaultTheme, ThemeProvider, usePathname, useSegments } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { TouchBlocker } from '@/components/ui/TouchBlocker';
import { useAppearance, usePalette } from '@/hooks/useAppearance';

import { StackNavigator } from './StackNavigator';

/** Blocks a double tap across a change of screen. Switching between tabs is not delayed. */
function NavigationTouchBlocker(): ReactElement {
  const [rootSegment] = useSegments();
  const pathname = usePathname();
  return <TouchBlocker key={rootSegment === '(tabs)' ? rootSegment : pathname} />;
}

/** The root stack. Its theme sets the background that shows during transitions and rotation. */
export function RootNavigator(): ReactElement {
  const { background } = usePalette();
  const baseTheme = useAppearance().themeName === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
  return (
    <ThemeProvider value={theme}>
      <StackNavigator />
      <NavigationTouchBlocker />
    </ThemeProvider>
  );
}
