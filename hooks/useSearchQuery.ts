import { useMemo, useState } from 'react';

import type { Word } from '@/lib/corpus/types';
import { searchWords } from '@/lib/search/search-words';

import { useDebouncedValue } from './useDebouncedValue';

interface SearchQueryState {
  query: string;
  setQuery: (query: string) => void;
  /** Best first. Follows `query` after a delay, and is the `words` array itself for a blank query. */
  matches: readonly Word[];
}

const DEBOUNCE_DELAY_MS = 150;

/** Holds a search field's text and its matches among `words`, which must have a stable identity. */
export function useSearchQuery(words: readonly Word[]): SearchQueryState {
  const [query, setQuery] = useState('');

  // A timer is used because `useDeferredValue` can delay typed letters by seconds on iOS.
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS, '');

  const matches = useMemo(() => searchWords(words, debouncedQuery), [words, debouncedQuery]);
  return { query, setQuery, matches };
}
