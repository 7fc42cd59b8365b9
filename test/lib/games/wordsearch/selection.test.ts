import fc from 'fast-check';

import { getCellsBetween } from '@/lib/games/wordsearch/grid';
import { getSelectionEndIndex, snapSelectionEnd } from '@/lib/games/wordsearch/selection';

test.each([
  { line: 'row', point: { x: 4.5, y: 1.6 }, expected: { x: 4.5, y: 0.5 } },
  { line: 'column', point: { x: 1.6, y: 4.5 }, expected: { x: 0.5, y: 4.5 } },
  { line: 'diagonal', point: { x: 4.5, y: 2.5 }, expected: { x: 3.5, y: 3.5 } },
])('a finger beside the $line of the first cell snaps to it', ({ point, expected }) => {
  expect(snapSelectionEnd(8, 0, point)).toEqual(expected);
});

test('any finger position selects a straight line inside the grid', () => {
  const anyCoordinate = fc.integer({ min: -200, max: 200 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(fc.nat(63), anyCoordinate, anyCoordinate, (startIndex, x, y) => {
      const endIndex = getSelectionEndIndex(8, startIndex, { x, y });

      expect(getCellsBetween(8, startIndex, endIndex)).toContain(endIndex);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a line does not wrap from the end of one row to the start of the next', () => {
  expect(getCellsBetween(8, 6, 9)).toBeNull();
});
