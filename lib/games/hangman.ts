import type { Word } from '@/lib/corpus/types';
import { normalizeLetters } from '@/lib/text/normalize';

import { appendAnswer } from './board';
import type { Board, GameDefinition } from './types';

export interface HangmanBoard extends Board {
  word: Word;
  keyboardLetters: string[];
  /** Normalised, distinct, in the order guessed. */
  guessedLetters: string[];
}

export interface HangmanAction {
  letter: string;
}

export type GuessStatus = 'unused' | 'hit' | 'miss';

export const MAX_MISS_COUNT = 6;

/** Omits ё, which is compared as е. */
const MODERN_ALPHABET = [...'абвгдежзийклмнопрстуфхцчшщъыьэюя'];
const HISTORICAL_LETTERS = [...'ѣіѳѵ'];

function containsLetter(word: Word, letter: string): boolean {
  return normalizeLetters(word.headword).includes(letter);
}

export function isLetterGuessed(board: HangmanBoard, letter: string): boolean {
  return board.guessedLetters.includes(normalizeLetters(letter));
}

/** Returns the status of one of the board's `keyboardLetters`. */
export function getGuessStatus(board: HangmanBoard, letter: string): GuessStatus {
  if (!board.guessedLetters.includes(letter)) {
    return 'unused';
  }
  return containsLetter(board.word, letter) ? 'hit' : 'miss';
}

export function countMisses({ word, guessedLetters }: HangmanBoard): number {
  return guessedLetters.filter((letter) => !containsLetter(word, letter)).length;
}

export const hangmanDefinition: GameDefinition<HangmanBoard, HangmanAction> = {
  minimumWordCount: 1,
  wordsPerBoard: 1,
  boardCount: 10,

  createBoard([word]) {
    const historicalLetters = HISTORICAL_LETTERS.filter((letter) => containsLetter(word, letter));
    return {
      words: [word],
      answers: [],
      word,
      keyboardLetters: [...MODERN_ALPHABET, ...historicalLetters],
      guessedLetters: [],
    };
  },

  reduceBoard(board, { letter }) {
    if (isLetterGuessed(board, letter)) {
      return board;
    }
    const { word, guessedLetters } = board;
    const nextBoard = { ...board, guessedLetters: [...guessedLetters, normalizeLetters(letter)] };
    const isWon = [...word.headword].every((wordLetter) => isLetterGuessed(nextBoard, wordLetter));
    const isLost = countMisses(nextBoard) === MAX_MISS_COUNT;
    return isWon || isLost ? appendAnswer(nextBoard, word, isWon) : nextBoard;
  },
};
