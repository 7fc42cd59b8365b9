import type { Corpus } from '@/lib/corpus/types';
import type { Progress } from '@/lib/progress/types';
import { countWords } from '@/lib/progress/word-rules';

export interface ProgressTotals {
  collectedCount: number;
  learnedCount: number;
  favouriteCount: number;
  noteCount: number;
  doneChapterCount: number;
}

/** Counts words and chapters. Rows for entries that `corpus` no longer contains are ignored. */
export function getProgressTotals(
  { words, chapters }: Pick<Progress, 'words' | 'chapters'>,
  corpus: Corpus,
): ProgressTotals {
  return {
    collectedCount: countWords(corpus.words, words, 'collected'),
    learnedCount: countWords(corpus.words, words, 'learned'),
    favouriteCount: countWords(corpus.words, words, 'favourite'),
    noteCount: corpus.words.filter(({ id }) => words[id]?.note !== undefined).length,
    doneChapterCount: corpus.chapters.filter(({ id }) => chapters[id]?.status === 'done').length,
  };
}
