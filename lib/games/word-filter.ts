import type { Difficulty, EraId, Word } from '@/lib/corpus/types';
import type { Progress } from '@/lib/progress/types';
import { findWordSet } from '@/lib/word-sets/word-set-rules';

/** Narrows a game's word pool. A word must satisfy every field that is set. */
export interface WordFilter {
  eraId?: EraId;
  chapterId?: string;
  difficulty?: Difficulty;
  wordSetId?: string;
  isCollectedOnly?: boolean;
  isFavouritesOnly?: boolean;
  /** Keeps words whose latest answer was wrong. */
  isMistakesOnly?: boolean;
}

export function filterWords(
  words: readonly Word[],
  filter: WordFilter,
  progress: Progress,
): Word[] {
  const wordSet = findWordSet(progress, filter.wordSetId);
  const wordIdsInSet = new Set(wordSet?.wordIds);
  return words.filter((word) => {
    const stored = progress.words[word.id];
    return (
      (!filter.eraId || word.eraId === filter.eraId) &&
      (!filter.chapterId || word.chapterId === filter.chapterId) &&
      (!filter.difficulty || word.difficulty === filter.difficulty) &&
      (!filter.wordSetId || wordIdsInSet.has(word.id)) &&
      (!filter.isCollectedOnly || stored?.collected) &&
      (!filter.isFavouritesOnly || stored?.favourite) &&
      (!filter.isMistakesOnly || stored?.isLastAnswerWrong)
    );
  });
}
