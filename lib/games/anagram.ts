import type { Word } from '@/lib/corpus/types';
import { type RandomSource, shuffleItems } from '@/lib/random';
import { normalizeLetters } from '@/lib/text/normalize';

import { appendAnswer } from './board';
import type { Board, GameDefinition } from './types';

interface Tile {
  letter: string;
  /** Index of `letter` in the headword. */
  letterIndex: number;
}

interface Placement {
  letter: string;
  tileIndex: number;
  slotIndex: number;
}

export interface AnagramBoard extends Board {
  word: Word;
  /** In shuffled order, which never changes. */
  tiles: Tile[];
  /** The tiles that are in slots, oldest placement first. */
  placements: Placement[];
  lastMove?: Placement & { type: 'placed' | 'removed' };
  isSolutionRevealed: boolean;
}

export type AnagramAction =
  | { type: 'place'; tileIndex: number }
  | { type: 'remove'; slotIndex: number }
  | { type: 'undo' }
  | { type: 'reveal' };

function isHeadwordSpelled(tiles: readonly { letter: string }[], word: Word): boolean {
  const text = tiles.map(({ letter }) => letter).join('');
  return normalizeLetters(text) === normalizeLetters(word.headword);
}

function shuffleTiles(word: Word, random: RandomSource): Tile[] {
  const orderedTiles = [...word.headword].map((letter, letterIndex) => ({ letter, letterIndex }));
  const tiles = shuffleItems(orderedTiles, random);
  // A rotation by one changes every string that has two different letters, so no retry is needed.
  return isHeadwordSpelled(tiles, word) ? [...tiles.slice(1), ...tiles.slice(0, 1)] : tiles;
}

export function findPlacement(board: AnagramBoard, slotIndex: number): Placement | undefined {
  return board.placements.find((placement) => placement.slotIndex === slotIndex);
}

export function isTilePlaced(board: AnagramBoard, tileIndex: number): boolean {
  return board.placements.some((placement) => placement.tileIndex === tileIndex);
}

/** Moves a tile to the first empty slot, and checks the word if that was the last one. */
function placeTile(board: AnagramBoard, tileIndex: number): AnagramBoard {
  const tile = board.tiles[tileIndex];
  if (!tile || isTilePlaced(board, tileIndex)) {
    return board;
  }
  const slotIndex = board.tiles.findIndex((_tile, index) => !findPlacement(board, index));
  const placement = { letter: tile.letter, tileIndex, slotIndex };
  const nextBoard: AnagramBoard = {
    ...board,
    placements: [...board.placements, placement],
    lastMove: { ...placement, type: 'placed' },
  };
  if (nextBoard.placements.length < board.tiles.length) {
    return nextBoard;
  }
  const slots = [...nextBoard.placements].sort((left, right) => left.slotIndex - right.slotIndex);
  return appendAnswer(nextBoard, board.word, isHeadwordSpelled(slots, board.word));
}

function removePlacement(board: AnagramBoard, placement: Placement | undefined): AnagramBoard {
  if (!placement) {
    return board;
  }
  return {
    ...board,
    placements: board.placements.filter((other) => other !== placement),
    lastMove: { ...placement, type: 'removed' },
  };
}

function revealSolution(board: AnagramBoard): AnagramBoard {
  const placements = board.tiles.map(({ letter, letterIndex }, tileIndex) => ({
    letter,
    tileIndex,
    slotIndex: letterIndex,
  }));
  return appendAnswer({ ...board, placements, isSolutionRevealed: true }, board.word, false);
}

export const anagramDefinition: GameDefinition<AnagramBoard, AnagramAction> = {
  minimumWordCount: 1,
  wordsPerBoard: 1,
  boardCount: 10,

  isWordUsable: (word) => new Set(normalizeLetters(word.headword)).size > 1,

  createBoard([word], { random }) {
    const tiles = shuffleTiles(word, random);
    return { words: [word], answers: [], word, tiles, placements: [], isSolutionRevealed: false };
  },

  reduceBoard(board, action) {
    switch (action.type) {
      case 'place':
        return placeTile(board, action.tileIndex);
      case 'remove':
        return removePlacement(board, findPlacement(board, action.slotIndex));
      case 'undo':
        return removePlacement(board, board.placements.at(-1));
      case 'reveal':
        return revealSolution(board);
    }
  },
};
