import { getLosingLetters, getWinningLetters } from './hangman-guesses';
import { getSpellingWord, measureLetterArea, pressLetters } from './spelling-board';

/** Wins or loses the visible round. The feedback panel is left open. */
export async function playHangmanBoard(isCorrect = true) {
  measureLetterArea();
  const word = getSpellingWord();
  await pressLetters(isCorrect ? getWinningLetters(word) : getLosingLetters(word));
}
