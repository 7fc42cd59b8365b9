import type { Word } from '@/lib/corpus/types';
import type { Progress, WordProgress } from '@/lib/progress/types';
import { createSearchKey } from '@/lib/text/normalize';

export const MUSEUM_FILTERS = ['all', 'collected', 'learned', 'favourite'] as const;
export type MuseumFilter = (typeof MUSEUM_FILTERS)[number];

/** A word as the museum shows it. */
export interface MuseumEntry {
  word: Word;
  /** `hidden` is a silhouette. `readable` shows a word that is not collected. */
  status: 'hidden' | 'readable' | 'collected' | 'learned';
  isFavourite: boolean;
}

interface SelectionOptions {
  wordProgress: Progress['words'];
  filter: MuseumFilter;
  isDictionaryMode: boolean;
  isSearching: boolean;
}

export interface EntrySelection {
  entries: MuseumEntry[];
  /** Number of search matches omitted from `entries` because they are hidden. */
  hiddenMatchCount: number;
}

export function sortByHeadword(words: readonly Word[]): Word[] {
  return words
    .map((word) => ({ word, sortKey: createSearchKey(word.headword) }))
    .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
    .map(({ word }) => word);
}

export function getFirstLetter(word: Word): string {
  return word.headword.charAt(0).toUpperCase();
}

function getEntryStatus(
  stored: WordProgress | undefined,
  isDictionaryMode: boolean,
): MuseumEntry['status'] {
  if (stored?.collected) {
    return stored.learned ? 'learned' : 'collected';
  }
  // A favourite or a note is added on the detail screen, which a silhouette would make unreachable.
  const hasUserData = stored?.favourite || stored?.note !== undefined;
  return isDictionaryMode || hasUserData ? 'readable' : 'hidden';
}

/** Returns the entries of the `words` that pass `filter`, in order. A search omits hidden ones. */
export function selectMuseumEntries(
  words: readonly Word[],
  { wordProgress, filter, isDictionaryMode, isSearching }: SelectionOptions,
): EntrySelection {
  const candidates = words
    .filter((word) => filter === 'all' || wordProgress[word.id]?.[filter])
    .map((word) => ({
      word,
      status: getEntryStatus(wordProgress[word.id], isDictionaryMode),
      isFavourite: wordProgress[word.id]?.favourite ?? false,
    }));
  const entries = isSearching ? candidates.filter(({ status }) => status !== 'hidden') : candidates;
  return { entries, hiddenMatchCount: candidates.length - entries.length };
}
