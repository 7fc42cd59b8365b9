import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorToken } from '@/constants/palette';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useAppearance, usePalette } from '@/hooks/useAppearance';

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
  /** Inherits the line height. On Android, that of a nested run applies to its whole paragraph. */
  isNested?: boolean;
}

/** Returns the largest system text scale that `variant` follows. Large type grows less. */
export function getMaxFontScale(variant: TextVariant): number {
  return TEXT_STYLES[variant].fontSize >= TEXT_STYLES.title.fontSize ? 1.3 : 2;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isNested = false,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useAppearance();
  const { fontSize, lineHeight, ...unscaledStyle } = StyleSheet.flatten<TextStyle>([
    TEXT_STYLES[variant],
    { color: palette[color] },
    isCentered && { textAlign: 'center' },
    style,
  ]);
  // Scaled here because Android applies `maxFontSizeMultiplier` to `fontSize` but not `lineHeight`.
  const scale = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier ?? getMaxFontScale(variant))
    : 1;
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && !isNested ? lineHeight * scale : undefined,
  };
  return <Text allowFontScaling={false} style={[unscaledStyle, scaledStyle]} {...textProps} />;
}
