import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { FONT_FAMILIES } from '@/constants/typography';
import { usePalette } from '@/hooks/useAppearance';

import { AppText } from './AppText';

interface WordmarkProps {
  fontSize: number;
}

/** The app's logotype, which is Cyrillic in every language. */
export function Wordmark({ fontSize }: WordmarkProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <AppText
      role="heading"
      aria-label={t('common.appName')}
      allowFontScaling={false}
      style={{ fontFamily: FONT_FAMILIES.ornamental, fontSize, lineHeight: fontSize * 1.4 }}
    >
      <Text style={{ color: palette.error }}>Б</Text>ереста
    </AppText>
  );
}
