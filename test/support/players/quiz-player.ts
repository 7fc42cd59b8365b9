import { screen } from '@testing-library/react-native';

import { getTextContent, pressElement } from '../interactions';
import { getWordByText } from '../shipped-corpus';

export function getQuizWord() {
  return getWordByText(getTextContent(screen.getByTestId('quiz-headword')));
}

export function getQuizOption(isCorrect: boolean) {
  const { meaning } = getQuizWord();
  return screen
    .getAllByTestId('quiz-option')
    .find((option) => (getTextContent(option) === meaning.en) === isCorrect);
}

/** Answers the visible word-to-meaning question. The feedback panel is left open. */
export async function playQuizBoard(isCorrect = true) {
  await pressElement(getQuizOption(isCorrect));
}
