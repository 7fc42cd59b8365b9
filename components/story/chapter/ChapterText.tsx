import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { Card } from '@/components/ui/Card';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { SPACING } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Chapter, Word } from '@/lib/corpus/types';
import { prepareChapterText } from '@/lib/story/chapter-text';

import { LinkedText } from './LinkedText';
import { OpeningParagraph } from './OpeningParagraph';

interface ChapterTextProps {
  chapter: Chapter;
  onWordPress: (word: Word) => void;
}

/** A chapter's title, its story on birch bark, and the historical facts on a card of their own. */
export function ChapterText({ chapter, onWordPress }: ChapterTextProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const corpus = useCorpus();
  const { isCompactHeight } = useWindowClass();
  const { storyParagraphs, historyParagraph } = prepareChapterText(
    chapter.contextText[language],
    corpus,
  );
  const isFirstChapter = chapter === corpus.chapters[0];
  return (
    <>
      <View style={styles.heading}>
        <EraEmblem entry={chapter} size={isCompactHeight ? 56 : 88} hasRing />
        <AppText role="heading" variant="title" isCentered>
          {chapter.title[language]}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered>
          {chapter.subtitle[language]}
        </AppText>
      </View>
      {isFirstChapter && (
        <AppText variant="captionBold" color="primary" isCentered>
          {t('story.chapter.linkHint')}
        </AppText>
      )}
      <BarkPanel style={styles.story}>
        {storyParagraphs.map((segments, index) =>
          index === 0 ? (
            <OpeningParagraph key={index} segments={segments} onWordPress={onWordPress} />
          ) : (
            <AppText key={index} variant="reading">
              <LinkedText segments={segments} onWordPress={onWordPress} />
            </AppText>
          ),
        )}
      </BarkPanel>
      <Card style={styles.history}>
        <View style={styles.historyHeading}>
          <EraEmblem entry={{ icon: 'quill-ink', eraId: chapter.eraId }} size={36} />
          <AppText role="heading" variant="subheading" style={styles.historyTitle}>
            {t('story.chapter.history')}
          </AppText>
        </View>
        <AppText style={styles.historyText}>
          <LinkedText segments={historyParagraph} onWordPress={onWordPress} />
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs },
  story: { gap: SPACING.md },
  history: { gap: SPACING.sm, paddingHorizontal: 20 },
  historyHeading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  historyTitle: { flex: 1 },
  historyText: { lineHeight: 24 },
});
