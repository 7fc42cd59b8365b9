import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { FONT_FAMILIES } from '@/constants/typography';
import { usePalette } from '@/hooks/useAppearance';

import { AppText } from './AppText';

interface WordmarkProps {
  fontSize: number;
}

/** The descender of «р» extends below a line box of less than 1.54 em. */
const LINE_HEIGHT_EM = 1.55;

/** The app's logotype, which is Cyrillic in every language. */
export function Wordmark({ fontSize }: WordmarkProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <AppText
      role="heading"
      aria-label={t('common.appName')}
      allowFontScaling={false}
      style={{
        fontFamily: FONT_FAMILIES.ornamental,
        fontSize,
        lineHeight: fontSize * LINE_HEIGHT_EM,
      }}
    >
      <Text style={{ color: palette.error }}>Б</Text>ереста
    </AppText>
  );
}
