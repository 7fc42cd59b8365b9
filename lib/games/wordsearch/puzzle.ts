import type { RandomSource } from '@/lib/random';

import { fillGrid } from './filler';
import { type Grid, WORD_DIRECTIONS } from './grid';
import { placeWords, type WordLayout } from './placement';

export interface Puzzle extends Pick<WordLayout, 'cellsByText'> {
  grid: Grid;
}

/** From the most varied layout to the plainest. Even six full-length words fit in parallel rows. */
const LAYOUT_STRATEGIES = [
  { directions: WORD_DIRECTIONS, minDirectionCount: 3 },
  { directions: WORD_DIRECTIONS, minDirectionCount: 2 },
  { directions: WORD_DIRECTIONS, minDirectionCount: 1 },
  { directions: WORD_DIRECTIONS.filter(({ rowStep }) => rowStep === 0), minDirectionCount: 1 },
];
const ATTEMPTS_PER_STRATEGY = 20;

/** Hides `texts` in a full grid of side `gridSize`. Returns `null` if every attempt fails. */
export function generatePuzzle(
  texts: readonly string[],
  gridSize: number,
  random: RandomSource,
): Puzzle | null {
  for (const { directions, minDirectionCount } of LAYOUT_STRATEGIES) {
    for (let attempt = 0; attempt < ATTEMPTS_PER_STRATEGY; attempt += 1) {
      const layout = placeWords(texts, gridSize, directions, random);
      const isAcceptable = layout !== null && layout.usedDirections.size >= minDirectionCount;
      const grid = isAcceptable && fillGrid(layout, random);
      if (grid) {
        return { grid, cellsByText: layout.cellsByText };
      }
    }
  }
  return null;
}
