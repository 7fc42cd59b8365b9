import { screen } from '@testing-library/react-native';

import { fireLayout, pressElement } from '../interactions';
import { matchAllPairs } from './pairs-strategy';

/** The board draws its cards only after this measurement. */
export function measurePairsArea() {
  fireLayout(screen.getByTestId('pairs-area'), { width: 358, height: 500 });
}

export function getCard(cardIndex: number) {
  return screen.getAllByTestId('pairs-card')[cardIndex];
}

/** Presses a card and returns its new label. */
export async function flipCard(cardIndex: number): Promise<string> {
  await pressElement(getCard(cardIndex));
  return getCard(cardIndex).props.accessibilityLabel;
}

/** Matches all six pairs correctly. The completion panel is left open. */
export async function playPairsBoard() {
  measurePairsArea();
  await matchAllPairs(flipCard);
}
