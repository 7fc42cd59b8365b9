import type { Word } from '@/lib/corpus/types';
import { appendAnswer, getUnansweredWords } from '@/lib/games/board';
import { takeDistinctWords } from '@/lib/games/synonyms';
import type { Board, GameDefinition } from '@/lib/games/types';
import { normalizeLetters } from '@/lib/text/normalize';

import { getCellsBetween, readCells } from './grid';
import { generatePuzzle, type Puzzle } from './puzzle';

export interface WordSearchBoard extends Board, Puzzle {
  /** The highlighted cells of each answer, in the order of `answers`. */
  answerLines: number[][];
}

export type WordSearchAction =
  { type: 'select'; startIndex: number; endIndex: number } | { type: 'reveal'; wordId: string };

const WORD_COUNT = 6;
const MAX_WORD_SWAPS = 6;
/** The filler has no historical letters, so one in a hidden word would give its position away. */
const MODERN_SPELLING = /^[а-я]+$/;

export function getGridSize(isTablet: boolean): number {
  return isTablet ? 10 : 8;
}

function getGridText(word: Word): string {
  return normalizeLetters(word.headword);
}

function isWordUsable(word: Word, isTablet: boolean): boolean {
  const text = getGridText(word);
  return text.length <= getGridSize(isTablet) && MODERN_SPELLING.test(text);
}

function highlightAnswer(
  board: WordSearchBoard,
  word: Word,
  cells: number[],
  isCorrect: boolean,
): WordSearchBoard {
  return appendAnswer({ ...board, answerLines: [...board.answerLines, cells] }, word, isCorrect);
}

/** Any occurrence of an unanswered word counts, selected from either end. */
function selectCells(board: WordSearchBoard, cells: number[]): WordSearchBoard {
  const readings = [cells, [...cells].reverse()].map((line) => readCells(board.grid, line));
  const word = getUnansweredWords(board).find((entry) => readings.includes(getGridText(entry)));
  return word ? highlightAnswer(board, word, cells, true) : board;
}

function revealWord(board: WordSearchBoard, wordId: string): WordSearchBoard {
  const word = getUnansweredWords(board).find(({ id }) => id === wordId);
  const cells = word && board.cellsByText.get(getGridText(word));
  return cells ? highlightAnswer(board, word, cells, false) : board;
}

export const wordSearchDefinition: GameDefinition<WordSearchBoard, WordSearchAction> = {
  minimumWordCount: WORD_COUNT,
  wordsPerBoard: WORD_COUNT,
  boardCount: 1,
  isWordUsable,

  /** If no puzzle can be generated, the longest word is swapped for the next fallback word. */
  createBoard(requestedWords, { fallbackWords, isTablet, random }) {
    let candidates = [...requestedWords, ...fallbackWords];
    for (let swapCount = 0; swapCount <= MAX_WORD_SWAPS; swapCount += 1) {
      const words = takeDistinctWords(candidates, WORD_COUNT);
      if (words.length < WORD_COUNT) {
        return null;
      }
      const puzzle = generatePuzzle(words.map(getGridText), getGridSize(isTablet), random);
      if (puzzle) {
        return { ...puzzle, words, answers: [], answerLines: [] };
      }
      const longestWord = words.reduce((longest, word) =>
        word.headword.length > longest.headword.length ? word : longest,
      );
      candidates = candidates.filter((word) => word !== longestWord);
    }
    return null;
  },

  reduceBoard(board, action) {
    if (action.type === 'reveal') {
      return revealWord(board, action.wordId);
    }
    const cells = getCellsBetween(board.grid.size, action.startIndex, action.endIndex);
    return cells ? selectCells(board, cells) : board;
  },
};
