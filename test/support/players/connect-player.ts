import { screen } from '@testing-library/react-native';

import type { Word } from '@/lib/corpus/types';

import { measureDragArea } from '../board-drag';
import { getTextContent, pressElement } from '../interactions';
import { getWordByText } from '../shipped-corpus';

export function getConnectWords() {
  return screen.getAllByTestId('connect-word-text').map(getTextContent).map(getWordByText);
}

export function getWordCard(word: Word) {
  return screen.getByLabelText(word.headword, { exact: true });
}

export function getMeaningCard(word: Word) {
  return screen.getByLabelText(word.meaning.en, { exact: true });
}

/** Connects every word of the visible board to its meaning. The final panel is left open. */
export async function playConnectBoard() {
  await measureDragArea();
  for (const word of getConnectWords()) {
    await pressElement(getWordCard(word));
    await pressElement(getMeaningCard(word));
  }
}
