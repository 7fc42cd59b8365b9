import { screen } from '@testing-library/react-native';

import { measureDragArea } from '../board-drag';
import { getTextContent, pressElement } from '../interactions';
import { corpus, getWordByText } from '../shipped-corpus';

export function getTimelineWord() {
  return getWordByText(getTextContent(screen.getByTestId('timeline-headword')));
}

export function getEraTarget(isCorrect: boolean) {
  const { title } = corpus.getEra(getTimelineWord().eraId);
  return screen
    .getAllByTestId('timeline-era')
    .find((target) => getTextContent(target).startsWith(title.en) === isCorrect);
}

/** Dates the visible word. The feedback panel is left open. */
export async function playTimelineBoard(isCorrect = true) {
  await measureDragArea();
  await pressElement(getEraTarget(isCorrect));
}
