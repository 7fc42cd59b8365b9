import type { GameType } from '@/lib/corpus/types';

import type { WordFilter } from './word-filter';
import { getWordPool, hasEnoughWords, type PoolContext } from './word-pool';

export type FilterKey = keyof WordFilter;

export interface FilterWidening {
  removedKeys: FilterKey[];
  /** The filter without `removedKeys`. */
  filter: WordFilter;
  /** Size of the game's word pool under `filter`. */
  wordCount: number;
}

/** Between two widenings of equal size, the one that removes the earlier key is preferred. */
const FILTER_KEYS: readonly FilterKey[] = [
  'chapterId',
  'difficulty',
  'isMistakesOnly',
  'isFavouritesOnly',
  'isCollectedOnly',
  'eraId',
  'wordSetId',
];

export function getActiveFilterKeys(filter: WordFilter): FilterKey[] {
  return FILTER_KEYS.filter((key) => filter[key]);
}

function listSubsets(keys: readonly FilterKey[]): FilterKey[][] {
  let subsets: FilterKey[][] = [[]];
  for (const key of keys) {
    subsets = [...subsets, ...subsets.map((subset) => [...subset, key])];
  }
  return subsets;
}

function removeKeys(filter: WordFilter, keys: readonly FilterKey[]): WordFilter {
  const remaining = { ...filter };
  for (const key of keys) {
    delete remaining[key];
  }
  return remaining;
}

/**
 * Returns the playable filter that removes the fewest keys of `filter` and, among those, has the
 * smallest pool. `removedKeys` is empty if `filter` is already playable.
 */
export function findSmallestWidening(
  gameType: GameType,
  filter: WordFilter,
  context: PoolContext,
): FilterWidening {
  const [smallest] = listSubsets(getActiveFilterKeys(filter))
    .flatMap((removedKeys) => {
      const widenedFilter = removeKeys(filter, removedKeys);
      const pool = getWordPool(gameType, widenedFilter, context);
      return hasEnoughWords(gameType, pool)
        ? [{ removedKeys, filter: widenedFilter, wordCount: pool.length }]
        : [];
    })
    .sort((a, b) => a.removedKeys.length - b.removedKeys.length || a.wordCount - b.wordCount);
  if (!smallest) {
    throw new Error(`The unfiltered corpus has too few words for gameType "${gameType}".`);
  }
  return smallest;
}
