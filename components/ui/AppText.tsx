import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/constants/palette';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { usePalette } from '@/hooks/useAppearance';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

/** Returns the largest system text scale that `variant` follows. Large type grows less. */
export function getMaxFontScale(variant: TextVariant): number {
  return TEXT_STYLES[variant].fontSize >= TEXT_STYLES.title.fontSize ? 1.3 : 2;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        TEXT_STYLES[variant],
        { color: palette[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
