import type { Word } from '@/lib/corpus/types';
import type { MuseumEntry } from '@/lib/museum/entries';
import { createHallItems } from '@/lib/museum/list-items';
import { corpus } from '@/test/support/shipped-corpus';

function createEntries(words: Word[]): MuseumEntry[] {
  return words.map((word) => ({ word, status: 'collected', isFavourite: false }));
}

test('only eras with entries get a hall, in chronological order', () => {
  const words = [corpus.getEraWords('imperial')[0], corpus.getEraWords('early-rus')[0]];

  const halls = createHallItems(createEntries(words), 3).filter((item) => item.type === 'hall');

  expect(halls.map((hall) => hall.eraId)).toEqual(['early-rus', 'imperial']);
});

test('the last row of a hall holds the remainder', () => {
  const entries = createEntries(corpus.getEraWords('imperial').slice(0, 7));

  const rows = createHallItems(entries, 3).filter((item) => item.type === 'tileRow');

  expect(rows.map((row) => row.entries.length)).toEqual([3, 3, 1]);
});

test('the rows contain every entry once', () => {
  const expected = createEntries(corpus.words);

  const rows = createHallItems(expected, 7).filter((item) => item.type === 'tileRow');

  expect(rows.flatMap((row) => row.entries)).toEqual(expected);
});
