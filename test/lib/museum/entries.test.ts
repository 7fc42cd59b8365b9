import { selectMuseumEntries, sortByHeadword } from '@/lib/museum/entries';
import { createProgress } from '@/test/support/selection-context';
import { corpus } from '@/test/support/shipped-corpus';

const words = corpus.words.slice(0, 5);
const [, missedWord, favouriteWord, collectedWord, learnedWord] = words;
const wordProgress = createProgress({
  [missedWord.id]: { attempts: 1 },
  [favouriteWord.id]: { favourite: true },
  [collectedWord.id]: { collected: true },
  [learnedWord.id]: { collected: true, learned: true },
}).words;

function selectWithOptions(options: Partial<Parameters<typeof selectMuseumEntries>[1]>) {
  return selectMuseumEntries(words, {
    wordProgress,
    filter: 'all',
    isDictionaryMode: false,
    isSearching: false,
    ...options,
  });
}

test('a word is hidden unless it is collected or a favourite', () => {
  const statuses = selectWithOptions({}).entries.map(({ status }) => status);

  expect(statuses).toEqual(['hidden', 'hidden', 'readable', 'collected', 'learned']);
});

test('an uncollected word with a note is readable', () => {
  const progress = createProgress({ [missedWord.id]: { note: 'see chronicle' } });

  const { entries } = selectWithOptions({ wordProgress: progress.words, isSearching: true });

  expect(entries).toMatchObject([{ word: missedWord, status: 'readable' }]);
});

test('dictionary mode makes hidden words readable', () => {
  const statuses = selectWithOptions({ isDictionaryMode: true }).entries.map(
    ({ status }) => status,
  );

  expect(statuses).toEqual(['readable', 'readable', 'readable', 'collected', 'learned']);
});

test.each([
  ['collected', [collectedWord, learnedWord]],
  ['learned', [learnedWord]],
  ['favourite', [favouriteWord]],
] as const)('the %s filter keeps only words with that flag', (filter, expected) => {
  expect(selectWithOptions({ filter }).entries.map(({ word }) => word)).toEqual(expected);
});

test('a search counts hidden words instead of listing them', () => {
  const { entries, hiddenMatchCount } = selectWithOptions({ isSearching: true });

  expect(entries.map(({ word }) => word)).toEqual([favouriteWord, collectedWord, learnedWord]);
  expect(hiddenMatchCount).toBe(2);
});

test('a search does not count hidden words that the filter excludes', () => {
  expect(selectWithOptions({ isSearching: true, filter: 'learned' }).hiddenMatchCount).toBe(0);
});

test('sortByHeadword orders ё as е', () => {
  const unsorted = ['яр', 'ерик', 'ёж', 'дань'].map((headword) => ({ ...words[0], headword }));

  expect(sortByHeadword(unsorted).map((word) => word.headword)).toEqual([
    'дань',
    'ёж',
    'ерик',
    'яр',
  ]);
});
