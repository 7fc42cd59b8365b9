import { getChapterStatus } from '@/lib/progress/chapter-rules';
import type { ChapterStatus } from '@/lib/progress/types';

import { useCorpus, useProgress } from './useProgress';

export function useChapterStatus(chapterId: string): ChapterStatus {
  const corpus = useCorpus();
  return useProgress((progress) => getChapterStatus(corpus, progress.chapters, chapterId));
}
