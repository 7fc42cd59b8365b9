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
  return (
    <Entrance key={word.id} effect="fade" style={styles.container}>
      <ScrollView contentContainerStyle={[styles.content, !isCentered && styles.row]}>
        <View>
          <EraEmblem entry={word} size={emblemSize} isOnTint />
          <VerdictMark isCorrect={isCorrect} size={8 + emblemSize / 5} style={styles.mark} />
        </View>
        <View
          accessible

          style={isCentered ? styles.columnTexts : styles.texts}
        >
          <AppText variant={title} isCentered={isCentered}>
            <AppText variant={title} color={color} style={styles.headword}>
              {addStressMark(word.headword, word.stressIndex)}
            </AppText>
            {` — ${word.meaning[language]}`}
          </AppText>
          {history && (
            <AppText variant={history} color="textMuted" isCentered={isCentered}>
              {getFirstSentence(word.context[language])}
            </AppText>
          )}
        </View>
      </ScrollView>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  row: { flexDirection: 'row' },
  mark: { position: 'absolute', right: -SPACING.xs, bottom: 0 },
  texts: { flex: 1 },
  columnTexts: { gap: SPACING.md },
  headword: { fontFamily: FONT_FAMILIES.serifBold },
});
