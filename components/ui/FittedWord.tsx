import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useAppearance } from '@/hooks/useAppearance';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { estimateSerifWidthEm } from '@/lib/text/text-width';

import { AppText, getMaxFontScale, type AppTextProps } from './AppText';

export interface FittedWordProps extends Omit<AppTextProps, 'children'> {
  text: string;
  variant: TextVariant;
  /** Overrides the variant's font size. */
  maxFontSize?: number;
}

/** Shows one Russian word, reducing the font size until each line of `text` fits the parent. */
export function FittedWord({
  text,
  variant,
  maxFontSize = TEXT_STYLES[variant].fontSize,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: FittedWordProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const { fontScale } = useAppearance();
  const lines = text.split('\n');
  const widthEm = Math.max(...lines.map(estimateSerifWidthEm));
  const fontSize = Math.min(
    maxFontSize * Math.min(fontScale, maxFontSizeMultiplier ?? getMaxFontScale(variant)),
    size ? Math.floor(size.width / widthEm) : Infinity,
  );
  const lineHeight = (fontSize * TEXT_STYLES[variant].lineHeight) / TEXT_STYLES[variant].fontSize;
  return (
    <View style={styles.container} onLayout={handleLayout}>
      <AppText
        variant={variant}
        allowFontScaling={false}
        numberOfLines={lines.length}
        style={[{ fontSize, lineHeight }, style]}
        {...textProps}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
