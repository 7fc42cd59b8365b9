import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components/ui/StatTile';
import { useCorpus, useProgress } from '@/hooks/useProgress';
import type { Chapter } from '@/lib/corpus/types';
import { countWords } from '@/lib/progress/word-rules';

interface ChapterTotalTilesProps {
  chapters: readonly Chapter[];
}

/** Counts the finished `chapters`, their words, and how many of those are learned. */
export function ChapterTotalTiles({ chapters }: ChapterTotalTilesProps): ReactElement {
  const { t } = useTranslation();
  const corpus = useCorpus();
  const words = chapters.flatMap(({ id }) => corpus.getChapterWords(id));
  const learnedCount = useProgress((progress) => countWords(words, progress.words, 'learned'));
  return (
    <>
      <StatTile
        value={String(chapters.length)}
        caption={t('story.completion.chapters', { count: chapters.length })}
      />
      <StatTile
        value={String(words.length)}
        caption={t('story.completion.words', { count: words.length })}
        color="primary"
      />
      <StatTile
        value={String(learnedCount)}
        caption={t('story.completion.learned')}
        color="rewardText"
      />
    </>
  );
}
