import { useState } from 'react';

import { useProgress } from '@/hooks/useProgress';
import type { WordFilter } from '@/lib/games/word-filter';
import { findWordSet } from '@/lib/word-sets/word-set-rules';

/** Holds the hub's filter. Its `wordSetId` is unset once that set no longer exists. */
export function useWordFilter(): [WordFilter, (filter: WordFilter) => void] {
  const [filter, setFilter] = useState<WordFilter>({});
  const wordSetId = useProgress((progress) => findWordSet(progress, filter.wordSetId)?.id);
  return [{ ...filter, wordSetId }, setFilter];
}
