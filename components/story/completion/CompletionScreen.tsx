import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useChapterStatus } from '@/hooks/useChapterStatus';
import { useCorpus, useProgressStore } from '@/hooks/useProgress';
import { findNextChapter } from '@/lib/story/story-order';

import { ChapterSummary } from './ChapterSummary';
import { EraSummary } from './EraSummary';
import { NextChapterButtons } from './NextChapterButtons';
import { StorySummary } from './StorySummary';

interface CompletionScreenProps {
  chapterId: string;
}

/** The summary of a finished chapter, followed by that of the era or the story if it ends one. */
export function CompletionScreen({ chapterId }: CompletionScreenProps): ReactElement {
  const { t } = useTranslation();
  const corpus = useCorpus();
  const progressStore = useProgressStore();
  const status = useChapterStatus(chapterId);
  // Read once: XP earned by practising a word opened from this screen is not part of the summary.
  const [xp] = useState(() => progressStore.getState().progress.profile.xp);
  const [hasContinued, setHasContinued] = useState(false);
  const chapter = corpus.getChapter(chapterId);
  const nextChapter = findNextChapter(corpus, chapter);

  if (status !== 'done') {
    return <Redirect href={`/chapter/${chapterId}`} />;
  }
  if (nextChapter?.eraId === chapter.eraId) {
    const footer = <NextChapterButtons nextChapterId={nextChapter.id} />;
    return (
      <ChapterSummary chapter={chapter} unlockedChapter={nextChapter} xp={xp} footer={footer} />
    );
  }
  if (!hasContinued) {
    const footer = (
      <Button label={t('story.completion.continue')} onPress={() => setHasContinued(true)} />
    );
    return <ChapterSummary chapter={chapter} xp={xp} footer={footer} />;
  }
  return nextChapter ? (
    <EraSummary era={corpus.getEra(chapter.eraId)} nextChapter={nextChapter} xp={xp} />
  ) : (
    <StorySummary xp={xp} />
  );
}
