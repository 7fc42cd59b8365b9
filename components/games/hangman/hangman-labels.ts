import type { TFunction } from 'i18next';

import { isBoardComplete } from '@/lib/games/board';
import {
  countMisses,
  getGuessStatus,
  type HangmanBoard,
  isLetterGuessed,
  MAX_MISS_COUNT,
} from '@/lib/games/hangman';

export function describeCandles(missCount: number, t: TFunction): string {
  const count = MAX_MISS_COUNT - missCount;
  return count === 0
    ? t('hangman.noCandles')
    : t('hangman.candles', { count, total: MAX_MISS_COUNT });
}

/** Spells the word, with a blank for each letter that is not on the screen. */
export function describeWord(board: HangmanBoard, t: TFunction): string {
  const letters = [...board.word.headword].map((letter) =>
    isBoardComplete(board) || isLetterGuessed(board, letter)
      ? letter.toUpperCase()
      : t('hangman.blank'),
  );
  return t('hangman.word', { letters: letters.join(', ') });
}

export function describeKey(board: HangmanBoard, letter: string, t: TFunction): string {
  return t(`hangman.keys.${getGuessStatus(board, letter)}`, { letter: letter.toUpperCase() });
}

/** Returns `undefined` for the guess that ends the round, which the session shell announces. */
export function describeLastGuess(board: HangmanBoard, t: TFunction): string | undefined {
  const letter = board.guessedLetters.at(-1);
  if (letter === undefined || isBoardComplete(board)) {
    return undefined;
  }
  const result =
    getGuessStatus(board, letter) === 'hit'
      ? describeWord(board, t)
      : describeCandles(countMisses(board), t);
  return `${describeKey(board, letter, t)}. ${result}`;
}
