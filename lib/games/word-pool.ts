import type { CorpusIndex } from '@/lib/corpus/corpus-index';
import type { GameType, Word } from '@/lib/corpus/types';
import type { Progress } from '@/lib/progress/types';

import { GAME_DEFINITIONS } from './definitions';
import { takeDistinctWords } from './synonyms';
import { filterWords, type WordFilter } from './word-filter';

export interface PoolContext {
  corpus: CorpusIndex;
  progress: Progress;
  isTablet: boolean;
}

export function filterUsableWords(
  gameType: GameType,
  words: readonly Word[],
  isTablet: boolean,
): Word[] {
  const definition = GAME_DEFINITIONS[gameType];
  return words.filter((word) => definition.isWordUsable?.(word, isTablet) ?? true);
}

/** Returns the words that a game can use under `filter`. */
export function getWordPool(gameType: GameType, filter: WordFilter, context: PoolContext): Word[] {
  // An era or chapter filter would give away every timeline answer.
  const effectiveFilter =
    gameType === 'timeline' ? { ...filter, eraId: undefined, chapterId: undefined } : filter;
  const words = filterWords(context.corpus.words, effectiveFilter, context.progress);
  return filterUsableWords(gameType, words, context.isTablet);
}

/** Synonyms count as one word for a game that shows several words on one board. */
export function hasEnoughWords(gameType: GameType, pool: readonly Word[]): boolean {
  const { minimumWordCount, wordsPerBoard } = GAME_DEFINITIONS[gameType];
  return (
    pool.length >= minimumWordCount &&
    takeDistinctWords(pool, wordsPerBoard).length === wordsPerBoard
  );
}
