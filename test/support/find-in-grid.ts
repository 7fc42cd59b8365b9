import { normalizeLetters } from '@/lib/text/normalize';

/** Row and column steps: right, down and the two diagonals to the right. */
const FORWARD_STEPS = [
  [0, 1],
  [1, 0],
  [1, 1],
  [-1, 1],
];

/** Returns the cells of each forward occurrence of `text` in the square grid of `letters`. */
export function findOccurrences(letters: string[], text: string) {
  const size = Math.sqrt(letters.length);
  const expectedLetters = [...normalizeLetters(text)];
  return letters.flatMap((_letter, startIndex) =>
    FORWARD_STEPS.filter(
      ([, columnStep]) => (startIndex % size) + columnStep * (expectedLetters.length - 1) < size,
    )
      .map(([rowStep, columnStep]) =>
        expectedLetters.map((_, offset) => startIndex + offset * (rowStep * size + columnStep)),
      )
      .filter((cells) =>
        cells.every((cell, offset) => letters[cell]?.toLowerCase() === expectedLetters[offset]),
      ),
  );
}

/** Returns the indexes of the first and the last cell of `headword`. */
export function findWordEnds(letters: string[], headword: string) {
  const [cells] = findOccurrences(letters, headword);
  if (!cells) {
    throw new Error(`The grid does not contain the headword "${headword}".`);
  }
  return [cells[0], cells.at(-1)];
}
