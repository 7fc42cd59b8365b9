import { pickIndex, type RandomSource } from '@/lib/random';

import { type Direction, getLineCells, type Grid } from './grid';

/** A grid that holds only the hidden words. The letter of a free cell is the empty string. */
export interface WordLayout extends Grid {
  /** The cells of each hidden word, in reading order, keyed by its letters. */
  cellsByText: Map<string, number[]>;
  usedDirections: Set<Direction>;
}

interface Placement {
  cells: number[];
  direction: Direction;
}

const MAX_ATTEMPTS_PER_WORD = 50;
const UNUSED_DIRECTION_ATTEMPTS = 20;

/** Picks the row or the column of a first letter, so that all `length` letters are in the grid. */
function pickStart(gridSize: number, step: number, length: number, random: RandomSource): number {
  const span = Math.abs(step) * (length - 1);
  return pickIndex(gridSize - span, random) + (step < 0 ? span : 0);
}

/** Words may cross at a shared letter, but one never runs along another. */
function canPlaceWord(layout: WordLayout, text: string, cells: number[]): boolean {
  return (
    cells.every((cell, offset) => !layout.letters[cell] || layout.letters[cell] === text[offset]) &&
    [...layout.cellsByText.values()].every(
      (placedCells) => placedCells.filter((cell) => cells.includes(cell)).length <= 1,
    )
  );
}

/** The first attempts try only unused directions: a parallel line fits far more often. */
function findPlacement(
  layout: WordLayout,
  text: string,
  directions: readonly Direction[],
  random: RandomSource,
): Placement | null {
  const { size, usedDirections } = layout;
  const unusedDirections = directions.filter((direction) => !usedDirections.has(direction));
  for (let attempt = 0; attempt < MAX_ATTEMPTS_PER_WORD; attempt += 1) {
    const prefersUnused = attempt < UNUSED_DIRECTION_ATTEMPTS && unusedDirections.length > 0;
    const options = prefersUnused ? unusedDirections : directions;
    const direction = options[pickIndex(options.length, random)] as Direction;
    const row = pickStart(size, direction.rowStep, text.length, random);
    const column = pickStart(size, direction.columnStep, text.length, random);
    const cells = getLineCells(size, row * size + column, direction, text.length);
    if (cells && canPlaceWord(layout, text, cells)) {
      return { cells, direction };
    }
  }
  return null;
}

/** Places `texts` at random, longest first. Returns `null` if one does not fit in 50 attempts. */
export function placeWords(
  texts: readonly string[],
  size: number,
  directions: readonly Direction[],
  random: RandomSource,
): WordLayout | null {
  const letters = new Array<string>(size * size).fill('');
  const layout: WordLayout = { size, letters, cellsByText: new Map(), usedDirections: new Set() };
  for (const text of [...texts].sort((first, second) => second.length - first.length)) {
    const placement = findPlacement(layout, text, directions, random);
    if (!placement) {
      return null;
    }
    const { cells, direction } = placement;
    layout.usedDirections.add(direction);
    layout.cellsByText.set(text, cells);
    for (const [offset, cell] of cells.entries()) {
      letters[cell] = text.charAt(offset);
    }
  }
  return layout;
}
