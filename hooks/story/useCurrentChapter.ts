import { useCorpus, useProgress } from '@/hooks/useProgress';
import type { Chapter } from '@/lib/corpus/types';
import { findCurrentChapter } from '@/lib/story/story-progress';

/** Returns the chapter that the user plays next, or `undefined` if the story is finished. */
export function useCurrentChapter(): Chapter | undefined {
  const corpus = useCorpus();
  return useProgress((progress) => findCurrentChapter(corpus, progress.chapters));
}
