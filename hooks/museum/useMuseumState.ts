import { useMemo, useState } from 'react';

import { useCorpus, useProgress } from '@/hooks/useProgress';
import { useSearchQuery } from '@/hooks/useSearchQuery';
import { useSetting } from '@/hooks/useSetting';
import type { EraId, Word } from '@/lib/corpus/types';
import {
  selectMuseumEntries,
  sortByHeadword,
  type EntrySelection,
  type MuseumFilter,
} from '@/lib/museum/entries';

export interface MuseumState extends EntrySelection {
  query: string;
  filter: MuseumFilter;
  isSearching: boolean;
  /** The words that match the debounced query, before `filter` and visibility apply. */
  matches: readonly Word[];
  /** The hall to scroll to. Each request is a new object, so a repeated one scrolls again. */
  scrollRequest: { eraId: EraId } | null;
  changeQuery: (query: string) => void;
  changeFilter: (filter: MuseumFilter) => void;
  /** Clears the query and the filter, and scrolls to the hall of `eraId`. */
  showHall: (eraId: EraId) => void;
}

/** Holds the museum's query and filter, and derives the entries to show. */
export function useMuseumState(): MuseumState {
  const corpus = useCorpus();
  const wordProgress = useProgress((progress) => progress.words);
  const [isDictionaryMode] = useSetting('isDictionaryMode');
  const sortedWords = useMemo(() => sortByHeadword(corpus.words), [corpus]);
  const { query, setQuery, matches } = useSearchQuery(sortedWords);
  const [filter, setFilter] = useState<MuseumFilter>('all');
  const [scrollRequest, setScrollRequest] = useState<MuseumState['scrollRequest']>(null);

  const isSearching = matches !== sortedWords;
  const selection = useMemo(
    () => selectMuseumEntries(matches, { wordProgress, filter, isDictionaryMode, isSearching }),
    [matches, wordProgress, filter, isDictionaryMode, isSearching],
  );

  return {
    ...selection,
    query,
    filter,
    isSearching,
    matches,
    scrollRequest,
    changeQuery(nextQuery) {
      setQuery(nextQuery);
      setScrollRequest(null);
    },
    changeFilter(nextFilter) {
      setFilter(nextFilter);
      setScrollRequest(null);
    },
    showHall(eraId) {
      setQuery('');
      setFilter('all');
      setScrollRequest({ eraId });
    },
  };
}
