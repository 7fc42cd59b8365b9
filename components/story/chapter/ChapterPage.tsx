import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BackButton } from '@/components/ui/BackButton';
import { Screen } from '@/components/ui/Screen';
import { MAX_READING_WIDTH_DP, SPACING } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Chapter, Word } from '@/lib/corpus/types';

import { ChapterAction } from './ChapterAction';
import { ChapterText } from './ChapterText';
import { QuestSteps } from './QuestSteps';
import { WordCards } from './WordCards';

interface ChapterPageProps {
  chapter: Chapter;
  onWordPress: (word: Word) => void;
}

/** Arranges the text, the words and the quests: one column in portrait, two in landscape. */
export function ChapterPage({ chapter, onWordPress }: ChapterPageProps): ReactElement {
  const { t } = useTranslation();
  const corpus = useCorpus();
  const { isLandscape, isTablet } = useWindowClass();
  const eraTitle = corpus.getEra(chapter.eraId).title[useLanguage()];

  const header = (
    <View style={styles.header}>
      <BackButton />
      <AppText
        variant="overline"
        color="textMuted"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={styles.headerTitle}
      >
        {`${eraTitle} · ${t('story.chapterNumber', { order: chapter.order })}`}
      </AppText>
    </View>
  );
  const text = <ChapterText chapter={chapter} onWordPress={onWordPress} />;
  const wordsAndQuests = (
    <>
      <WordCards words={corpus.getChapterWords(chapter.id)} onWordPress={onWordPress} />
      <QuestSteps chapter={chapter} />
    </>
  );
  const action = <ChapterAction chapter={chapter} />;

  if (!isLandscape) {
    return (
      <Screen header={header} footer={action} maxWidth={MAX_READING_WIDTH_DP}>
        {text}
        {wordsAndQuests}
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false} contentStyle={styles.columns}>
      <ScrollView style={styles.textColumn} contentContainerStyle={styles.columnContent}>
        {text}
      </ScrollView>
      <View style={[styles.sideColumn, isTablet && styles.tabletSideColumn]}>
        <ScrollView contentContainerStyle={styles.columnContent}>{wordsAndQuests}</ScrollView>
        {action}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  headerTitle: { flex: 1, marginRight: SPACING.xxl },
  columns: { flexDirection: 'row', gap: SPACING.xl },
  textColumn: { flex: 1 },
  sideColumn: { width: '38%', gap: SPACING.sm },
  tabletSideColumn: { width: '46%' },
  columnContent: { gap: SPACING.md },
});
