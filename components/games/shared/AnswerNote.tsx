import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { Entrance } from '@/components/ui/motion/Entrance';
import { SPACING } from '@/constants/dimensions';
import { FONT_FAMILIES } from '@/constants/typography';
import { useLanguage } from '@/hooks/useLanguage';
import type { RoundAnswer } from '@/lib/games/types';
import { getFirstSentence } from '@/lib/text/sentences';
import { addStressMark } from '@/lib/text/stress';

import { VerdictMark } from './VerdictMark';

/** `history` is `null` where there is no room for it. */
const LAYOUTS = {
  line: { emblemSize: 34, title: 'footnoteBold', history: null },
  row: { emblemSize: 40, title: 'captionBold', history: 'footnote' },
  wideRow: { emblemSize: 72, title: 'button', history: 'body' },
  column: { emblemSize: 140, title: 'heading', history: 'reading' },
} as const;

/** The largest text scale at which a three-line title fits the `row` panel without scrolling. */
const MAX_FONT_SCALE = 1.5;

export type AnswerNoteLayout = keyof typeof LAYOUTS;

interface AnswerNoteProps {
  answer: RoundAnswer;
  layout: AnswerNoteLayout;
}

/** Teaches an answered word without pausing the board: its icon, meaning and a line of history. */
export function AnswerNote({ answer: { word, isCorrect }, layout }: AnswerNoteProps): ReactElement {
  const language = useLanguage();
  const { emblemSize, title, history } = LAYOUTS[layout];
  const isCentered = layout === 'column';
  const color = isCorrect ? 'primary' : 'error';
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, isCentered };
  return (
    <Entrance key={word.id} effect="fade" style={[styles.container, !isCentered && styles.row]}>
      <View>
        <EraEmblem entry={word} size={emblemSize} isOnTint />
        <VerdictMark isCorrect={isCorrect} size={8 + emblemSize / 5} style={styles.mark} />
      </View>
      <ScrollView style={isCentered ? styles.columnScrollView : styles.rowScrollView}>
        <View accessible style={isCentered && styles.columnTexts}>
          <AppText variant={title} {...textProps}>
            <AppText variant={title} color={color} isNested style={styles.headword} {...textProps}>
              {addStressMark(word.headword, word.stressIndex)}
            </AppText>
            {` — ${word.meaning[language]}`}
          </AppText>
          {history && (
            <AppText variant={history} color="textMuted" {...textProps}>
              {getFirstSentence(word.context[language])}
            </AppText>
          )}
        </View>
      </ScrollView>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  row: { flexDirection: 'row' },
  mark: { position: 'absolute', right: -SPACING.xs, bottom: 0 },
  rowScrollView: { flex: 1, maxHeight: '100%' },
  columnScrollView: { flexGrow: 0, alignSelf: 'stretch' },
  columnTexts: { gap: SPACING.md },
  headword: { fontFamily: FONT_FAMILIES.serifBold },
});
