import { screen } from '@testing-library/react-native';

import { fireLayout, getTextContent, pressElement } from '../interactions';
import { getWordByText } from '../shipped-corpus';

/** Hangman and anagram draw their letters only after this measurement. */
export function measureLetterArea(size = { width: 358, height: 440 }) {
  fireLayout(screen.getByTestId('letter-area'), size);
}

/** Returns the word whose meaning the board shows. */
export function getSpellingWord() {
  return getWordByText(getTextContent(screen.getByTestId('spelling-meaning')));
}

/** Presses one unused key or tile for each of `letters`. */
export async function pressLetters(letters: Iterable<string>) {
  for (const letter of letters) {
    await pressElement(screen.getAllByLabelText(letter.toUpperCase())[0]);
  }
}
