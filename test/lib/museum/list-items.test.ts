import type { Word } from '@/lib/corpus/types';
import type { Exhibit } from '@/lib/museum/exhibits';
import { createHallItems } from '@/lib/museum/list-items';
import { corpus } from '@/test/support/shipped-corpus';

function createExhibits(words: Word[]): Exhibit[] {
  return words.map((word) => ({ word, status: 'collected', isFavourite: false }));
}

test('only eras with exhibits get a hall, in chronological order', () => {
  const words = [corpus.getEraWords('imperial')[0], corpus.getEraWords('early-rus')[0]];

  const halls = createHallItems(createExhibits(words), 3).filter((item) => item.type === 'hall');

  expect(halls.map((hall) => hall.eraId)).toEqual(['early-rus', 'imperial']);
});

test('the last row of a hall holds the remainder', () => {
  const exhibits = createExhibits(corpus.getEraWords('imperial').slice(0, 7));

  const rows = createHallItems(exhibits, 3).filter((item) => item.type === 'tileRow');

  expect(rows.map((row) => row.exhibits.length)).toEqual([3, 3, 1]);
});

test('the rows contain every exhibit once', () => {
  const expected = createExhibits(corpus.words);

  const rows = createHallItems(expected, 7).filter((item) => item.type === 'tileRow');

  expect(rows.flatMap((row) => row.exhibits)).toEqual(expected);
});
