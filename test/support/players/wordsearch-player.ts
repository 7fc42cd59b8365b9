import { screen } from '@testing-library/react-native';

import type { Word } from '@/lib/corpus/types';

import { measureDragArea } from '../board-drag';
import { findWordEnds } from '../find-in-grid';
import { getTextContent, pressElement } from '../interactions';
import { getWordByText } from '../shipped-corpus';

export function getWordSearchWords() {
  return screen.getAllByTestId('wordsearch-headword').map(getTextContent).map(getWordByText);
}

/** Returns the cells that show the first and the last letter of `word`. */
export function getEndCells(word: Word) {
  const cells = screen.getAllByTestId('wordsearch-cell');
  return findWordEnds(cells.map(getTextContent), word.headword).map((index) => cells[index]);
}

/** Finds every word of the visible board. The final panel is left open. */
export async function playWordSearchBoard() {
  await measureDragArea();
  for (const cell of getWordSearchWords().flatMap(getEndCells)) {
    await pressElement(cell);
  }
}
