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

/** Counts the words that match `filter`, whether or not a given game can use them. */
export function countFilterMatches(filter: WordFilter, { corpus, progress }: PoolContext): number {
  return filterWords(corpus.words, filter, progress).length;
}

/** An era or chapter filter would disclose every timeline answer. */
export function isEraFilterIgnored(gameType: GameType): boolean {
  return gameType === 'timeline';
}

/** Returns the words that a game can use under `filter`. */
export function getWordPool(gameType: GameType, filter: WordFilter, context: PoolContext): Word[] {
  const effectiveFilter = isEraFilterIgnored(gameType)
    ? { ...filter, eraId: undefined, chapterId: undefined }
    : filter;
  const words = filterWords(context.corpus.words, effectiveFilter, context.progress);
  return filterUsableWords(gameType, words, context.isTablet);
}

/** Returns the words that count toward a game's minimum. Synonyms cannot share a board. */
export function getCountedWords(gameType: GameType, pool: readonly Word[]): readonly Word[] {
  const { minimumWordCount, wordsPerBoard } = GAME_DEFINITIONS[gameType];
  return wordsPerBoard > 1 ? takeDistinctWords(pool, minimumWordCount) : pool;
}

export function hasEnoughWords(gameType: GameType, pool: readonly Word[]): boolean {
  return getCountedWords(gameType, pool).length >= GAME_DEFINITIONS[gameType].minimumWordCount;
}
