import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { WordSetMembershipRow } from '@/components/word-sets/WordSetMembershipRow';
import { SPACING } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import type { Word } from '@/lib/corpus/types';

import { CitationPanel } from './CitationPanel';
import { EraFactCard } from './EraFactCard';
import { FactsCard } from './FactsCard';
import { LearningCard } from './LearningCard';
import { NoteCard } from './NoteCard';

interface WordEntryProps {
  word: Word;
  /** Places the cards beside the article instead of below it. */
  hasTwoColumns: boolean;
  onEditNote: () => void;
}

/** The article about a word, its reference cards and the user's own data. */
export function WordEntry({ word, hasTwoColumns, onEditNote }: WordEntryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={[styles.stack, hasTwoColumns && styles.columns]}>
      <View style={[styles.stack, hasTwoColumns && styles.articleColumn]}>
        <AppText variant="reading">{word.description[language]}</AppText>
        <Section title={t('word.sections.examples')}>
          {word.examples.map((example) => (
            <CitationPanel key={example.text} example={example} />
          ))}
        </Section>
        <Section title={t('word.sections.origin')}>
          <AppText variant="reading">{word.origin[language]}</AppText>
        </Section>
        <Section title={t('word.sections.context')}>
          <AppText variant="reading">{word.context[language]}</AppText>
        </Section>
      </View>
      <View style={[styles.stack, hasTwoColumns && styles.cardColumn]}>
        <Section title={t('word.sections.facts')}>
          <FactsCard word={word} />
          <EraFactCard word={word} />
        </Section>
        <Section title={t('word.sections.progress')}>
          <LearningCard wordId={word.id} />
          <NoteCard wordId={word.id} onEdit={onEditNote} />
          <WordSetMembershipRow wordId={word.id} />
        </Section>
        <AppText variant="footnote" color="textMuted">
          {t('word.provenance')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.lg },
  columns: { flexDirection: 'row', gap: SPACING.xxl },
  articleColumn: { flex: 4 },
  cardColumn: { flex: 3 },
});
