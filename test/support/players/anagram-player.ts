import { getSpellingWord, measureLetterArea, pressLetters } from './spelling-board';

/** Builds the word of the visible round. The feedback panel is left open. */
export async function playAnagramBoard() {
  measureLetterArea();
  await pressLetters(getSpellingWord().headword);
}
