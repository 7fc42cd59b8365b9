import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MeaningText } from '@/components/games/shared/letters/MeaningText';
import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { SPACING } from '@/constants/dimensions';
import { usePromptSize, type PromptSize } from '@/hooks/games/usePromptSize';
import type { Word } from '@/lib/corpus/types';
import { MAX_MISS_COUNT } from '@/lib/games/hangman';

import { Candle } from './Candle';
import { describeCandles } from './hangman-labels';

interface HangmanPromptProps {
  word: Word;
  missCount: number;
}

const CANDLE_WIDTHS_DP: Record<PromptSize, number> = { small: 30, medium: 44, large: 72 };

/** One candle for each allowed miss, above the word's meaning. */
export function HangmanPrompt({ word, missCount }: HangmanPromptProps): ReactElement {
  const { t } = useTranslation();
  const promptSize = usePromptSize();
  return (
    <>
      <View style={[styles.candles, promptSize === 'large' && styles.largeCandles]}>
        <View aria-hidden style={styles.candleRow}>
          {Array.from({ length: MAX_MISS_COUNT }, (_value, index) => (
            <Candle
              key={index}
              isLit={index < MAX_MISS_COUNT - missCount}
              width={CANDLE_WIDTHS_DP[promptSize]}
              phaseOffset={index}
            />
          ))}
        </View>
        <AppText
          variant={promptSize === 'large' ? 'body' : 'caption'}
          color="textMuted"
          maxFontSizeMultiplier={1.3}
          isCentered
        >
          {describeCandles(missCount, t)}
        </AppText>
      </View>
      <BarkPanel style={styles.panel}>
        <MeaningText word={word} />
      </BarkPanel>
    </>
  );
}

const styles = StyleSheet.create({
  candles: { gap: SPACING.xs },
  largeCandles: { flexGrow: 0.5, justifyContent: 'center', gap: SPACING.md },
  candleRow: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
  panel: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.md },
});
