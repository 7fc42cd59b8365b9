import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { measureDragArea, startDragGame } from '@/test/support/board-drag';
import { getTextContent } from '@/test/support/interactions';

// Jest computes no layout: test/e2e/wordsearch.spec.ts measures the controls for overlaps.
const LANDSCAPE_TABLET = {
  window: { width: 1180, height: 820 },
  areaSize: { width: 1116, height: 716 },
};

function getCells() {
  return screen.getAllByTestId('wordsearch-cell');
}

test('a tablet in landscape gets a 10×10 grid', async () => {
  await startDragGame('wordsearch', LANDSCAPE_TABLET);

  expect(getCells()).toHaveLength(100);
  expect(getCells().at(-1)).toHaveAccessibleName(/row 10, column 10/);
});

test('the grid fits the height and leaves a third of the width to the controls', async () => {
  await startDragGame('wordsearch', LANDSCAPE_TABLET);

  const { left, top, width, height } = StyleSheet.flatten(getCells().at(-1).props.style);

  expect(top + height).toBeLessThanOrEqual(LANDSCAPE_TABLET.areaSize.height);
  expect(left + width).toBeLessThanOrEqual((LANDSCAPE_TABLET.areaSize.width * 2) / 3);
});

test('the grid is kept when the window shrinks to the size of a phone', async () => {
  await startDragGame('wordsearch', LANDSCAPE_TABLET);
  const letters = getCells().map(getTextContent);

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 390 } }));
  await measureDragArea();

  expect(getCells().map(getTextContent)).toEqual(letters);
});
