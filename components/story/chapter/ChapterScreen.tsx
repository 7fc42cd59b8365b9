import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openWord, replaceChapter } from '@/components/navigation/routes';
import { LockedScreen } from '@/components/story/LockedScreen';
import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { WordMeaningSheet } from '@/components/word/WordMeaningSheet';
import { useIsReadable } from '@/hooks/story/useIsReadable';
import { useChapterStatus } from '@/hooks/useChapterStatus';
import { useCommitChange, useCorpus } from '@/hooks/useProgress';
import type { Word } from '@/lib/corpus/types';
import { startChapter } from '@/lib/progress/chapter-rules';

import { ChapterPage } from './ChapterPage';

interface ChapterScreenProps {
  chapterId: string;
}

/** Shows a chapter, and moves it to `in_progress` if it is available. */
export function ChapterScreen({ chapterId }: ChapterScreenProps): ReactElement {
  const { t } = useTranslation();
  const corpus = useCorpus();
  const commitChange = useCommitChange();
  const chapter = corpus.getChapter(chapterId);
  const status = useChapterStatus(chapterId);
  const isReadable = useIsReadable(status);
  const [selectedWord, setSelectedWord] = useState<Word | null>(null);

  useEffect(() => {
    if (status === 'available') {
      void commitChange((progress) => startChapter(progress, corpus, chapterId));
    }
  }, [status, commitChange, corpus, chapterId]);

  function openWordDetail(word: Word): void {
    setSelectedWord(null);
    openWord(word.id);
  }

  if (!isReadable) {
    return <LockedScreen entry={chapter} onOpenChapter={replaceChapter} />;
  }
  return (
    <DoubleTapGuard style={styles.fill}>
      <ChapterPage chapter={chapter} onWordPress={setSelectedWord} />
      {selectedWord && (
        <WordMeaningSheet
          word={selectedWord}
          title={t('story.chapter.wordSheetTitle')}
          onClose={() => setSelectedWord(null)}
          footer={
            <Button
              label={t('story.chapter.wordDetail')}
              variant="secondary"
              onPress={() => openWordDetail(selectedWord)}
            />
          }
        />
      )}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
