import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { useAppearance } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import type { Word } from '@/lib/corpus/types';
import type { Size } from '@/lib/geometry';
import { fitMeaningFontSize, MEANING_LINE_HEIGHT_EM } from '@/lib/text/font-size';

interface FittedMeaningProps extends Omit<AppTextProps, 'children' | 'style'> {
  word: Word;
  box: Size;
  /** At a font scale of 1. */
  maxFontSize: number;
}

/** Shows the meaning of `word` at the largest font size that fits `box`. */
export function FittedMeaning({
  word,
  box,
  maxFontSize,
  ...textProps
}: FittedMeaningProps): ReactElement {
  const { fontScale } = useAppearance();
  const meaning = word.meaning[useLanguage()];
  const fontSize = fitMeaningFontSize(meaning, box, maxFontSize * fontScale);
  return (
    <AppText
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * MEANING_LINE_HEIGHT_EM }}
      {...textProps}
    >
      {meaning}
    </AppText>
  );
}
