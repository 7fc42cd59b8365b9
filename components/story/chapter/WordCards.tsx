import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Pictogram } from '@/components/ui/Pictogram';
import { Section } from '@/components/ui/Section';
import { Headword } from '@/components/word/Headword';
import { SPACING } from '@/constants/dimensions';
import { useAppearance, usePalette } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import type { Word } from '@/lib/corpus/types';

interface WordCardProps {
  word: Word;
  /** Puts the picture beside the text instead of above it. */
  isRow: boolean;
  onPress: () => void;
}

interface WordCardsProps {
  words: readonly Word[];
  onWordPress: (word: Word) => void;
}

/** At a font scale of 1. */
const MIN_COLUMN_WIDTH_DP = 146;
const MIN_ROW_CARD_WIDTH_DP = 230;

function WordCard({ word, isRow, onPress }: WordCardProps): ReactElement {
  const meaning = word.meaning[useLanguage()];
  const { foreground, container } = usePalette().eras[word.eraId];
  return (
    <TouchableCard onPress={onPress} style={[styles.card, isRow && styles.rowCard]}>
      <View style={[styles.iconFrame, { backgroundColor: container }]}>
        <Pictogram name={word.icon} size={isRow ? 42 : 56} color={foreground} />
      </View>
      <View style={isRow ? styles.rowTexts : styles.texts}>
        <Headword word={word} variant="subheading" maxFontSize={19} isCentered={!isRow} />
        <AppText variant="caption" isCentered={!isRow}>
          {meaning}
        </AppText>
      </View>
    </TouchableCard>
  );
}

/** Introduces `words` with a picture and a meaning each, in one or two columns. */
export function WordCards({ words, onWordPress }: WordCardsProps): ReactElement {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const { fontScale } = useAppearance();
  const [size, handleLayout] = useMeasuredSize();
  const width = size?.width ?? windowWidth;
  const columnCount = width >= 2 * MIN_COLUMN_WIDTH_DP * fontScale ? 2 : 1;
  const isRow = width / columnCount >= MIN_ROW_CARD_WIDTH_DP;
  return (
    <Section title={t('story.chapter.words')}>
      <View onLayout={handleLayout} style={styles.grid}>
        {words.map((word) => (
          <View key={word.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <WordCard word={word} isRow={isRow} onPress={() => onWordPress(word)} />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  card: { flexGrow: 1, padding: 0 },
  rowCard: { flexDirection: 'row' },
  iconFrame: { alignItems: 'center', justifyContent: 'center', padding: SPACING.md },
  texts: { padding: SPACING.sm, paddingBottom: SPACING.md },
  rowTexts: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
