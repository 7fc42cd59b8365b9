import { pickIndex, type RandomSource } from '@/lib/random';

import type { Grid } from './grid';
import { findOffensiveLines } from './offensive-stems';
import type { WordLayout } from './placement';

/** Approximate occurrences per 1,000 letters of Russian text, with ё counted as е. */
// prettier-ignore
const LETTER_FREQUENCIES = {
  о: 110, е: 85, а: 80, и: 74, н: 67, т: 63, с: 55, р: 47, в: 45, л: 44, к: 35, м: 32, д: 30, п: 28,
  у: 26, я: 20, ы: 19, ь: 17, г: 17, з: 16, б: 16, ч: 14, й: 12, х: 10, ж: 9, ш: 7, ю: 6, ц: 5,
  щ: 4, э: 3, ф: 3, ъ: 1,
};

const WEIGHTED_LETTERS = Object.entries(LETTER_FREQUENCIES)
  .map(([letter, frequency]) => letter.repeat(frequency))
  .join('');

const MAX_FILL_ATTEMPTS = 10;

function pickLetter(random: RandomSource): string {
  return WEIGHTED_LETTERS.charAt(pickIndex(WEIGHTED_LETTERS.length, random));
}

function isInsideOneWord({ cellsByText }: WordLayout, line: number[]): boolean {
  return [...cellsByText.values()].some((cells) => line.every((cell) => cells.includes(cell)));
}

/**
 * Fills the free cells of `layout`, and regenerates them while the grid spells an offensive stem.
 * A stem inside one hidden word is part of that word's spelling and is allowed. Returns `null` if
 * no attempt succeeds, as when adjacent hidden words spell a stem.
 */
export function fillGrid(layout: WordLayout, random: RandomSource): Grid | null {
  for (let attempt = 0; attempt < MAX_FILL_ATTEMPTS; attempt += 1) {
    const letters = layout.letters.map((letter) => letter || pickLetter(random));
    const grid = { size: layout.size, letters };
    if (findOffensiveLines(grid).every((line) => isInsideOneWord(layout, line))) {
      return grid;
    }
  }
  return null;
}
