import fc from 'fast-check';

import { computeAnagramLayout } from '@/components/games/anagram/anagram-layout';
import { computeHangmanLayout } from '@/components/games/hangman/hangman-layout';
import { getCellFrame } from '@/components/games/shared/letters/letter-grid';
import { hangmanDefinition } from '@/lib/games/hangman';
import { getBoardHistory } from '@/test/support/board-history';
import { corpus } from '@/test/support/shipped-corpus';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const anyWord = fc.constantFrom(...corpus.words);
const anyArea = fc.record({
  width: fc.integer({ min: 250, max: 1000 }),
  height: fc.integer({ min: 170, max: 800 }),
});

function isOverlapping(first, second) {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

describe.each([
  [
    'hangman',
    (area, word) => computeHangmanLayout(area, getBoardHistory(hangmanDefinition, [word])[0]),
  ],
  ['anagram', (area, word) => computeAnagramLayout(area, word.headword.length)],
])('%s', (_gameType, computeLayout) => {
  function getFrames(area, word) {
    return Object.values(computeLayout(area, word)).flatMap((grid) =>
      Array.from({ length: grid.cellCount }, (_value, index) => getCellFrame(grid, index)),
    );
  }

  test('every slot and key lies inside the area', () => {
    fc.assert(
      fc.property(anyArea, anyWord, (area, word) => {
        const outsideFrames = getFrames(area, word).filter(
          ({ left, top, width, height }) =>
            left < 0 || top < 0 || left + width > area.width || top + height > area.height,
        );
        expect(outsideFrames).toEqual([]);
      }),
    );
  });

  test('no two cells overlap', () => {
    fc.assert(
      fc.property(anyArea, anyWord, (area, word) => {
        const frames = getFrames(area, word);
        const overlappingFrames = frames.filter((frame) =>
          frames.some((other) => other !== frame && isOverlapping(frame, other)),
        );
        expect(overlappingFrames).toEqual([]);
      }),
    );
  });
});
