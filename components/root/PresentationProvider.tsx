import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { PALETTES, type ThemeName } from '@/constants/palette';
import { AppearanceContext } from '@/hooks/useAppearance';
import { useServices } from '@/hooks/useServices';
import { useSystemFontScale } from '@/hooks/useSystemFontScale';
import { useSystemMotionPreference } from '@/hooks/useSystemMotionPreference';
import { createTranslator } from '@/i18n/create-translator';
import type { Settings } from '@/lib/progress/types';

interface PresentationProviderProps extends Pick<Settings, 'theme' | 'language'> {
  children: ReactNode;
}

/** Resolves the `theme` and `language` preferences against the device and provides the result. */
export function PresentationProvider({
  theme,
  language,
  children,
}: PresentationProviderProps): ReactElement {
  const { setSystemTheme } = useServices();
  const { isMotionReduced } = useSystemMotionPreference();
  const fontScale = useSystemFontScale();
  const deviceTheme: ThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const deviceLanguage = useLocales()[0].languageCode === 'ru' ? 'ru' : 'en';
  const themeName = theme === 'system' ? deviceTheme : theme;
  const languageCode = language === 'system' ? deviceLanguage : language;

  const appearance = useMemo(
    () => ({ themeName, isMotionReduced, fontScale }),
    [themeName, isMotionReduced, fontScale],
  );
  const translator = useMemo(() => createTranslator(languageCode), [languageCode]);

  useEffect(() => {
    setSystemTheme(theme);
  }, [setSystemTheme, theme]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[themeName].background);
  }, [themeName]);

  return (
    <AppearanceContext value={appearance}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <I18nextProvider i18n={translator}>{children}</I18nextProvider>
    </AppearanceContext>
  );
}
