import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { readProgress } from '@/services/database/progress-queries';
import { fireLayout, pressButton, waitUntilSettled } from '@/test/support/interactions';
import { corpus } from '@/test/support/shipped-corpus';
import { createTestWordSet } from '@/test/support/word-sets';

import { renderWithWordSets } from './render-word-sets';

const wordSet = createTestWordSet(3);
const [firstWord, secondWord, lastWord] = corpus.words;
const getCard = (text) => screen.getByRole('button', { name: text });

async function renderCards() {
  const { driver } = await renderWithWordSets([wordSet], `/word-sets/${wordSet.id}/cards`);
  fireLayout(screen.getByTestId('card-area'), { width: 358, height: 600 });
  await waitUntilSettled();
  return driver;
}

async function dragCard(translationX, endState) {
  fireGestureHandler(getByGestureTestId('card-swipe'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX },
    { state: endState, translationX, velocityX: 0 },
  ]);
  await waitUntilSettled();
}

test('pressing a card shows its meaning', async () => {
  await renderCards();
  expect(screen.queryByText(firstWord.meaning.en)).toBeNull();

  await pressButton(firstWord.headword);

  expect(screen.getByText(firstWord.meaning.en)).toBeOnTheScreen();
});

test('the next card starts on its headword', async () => {
  await renderCards();

  await pressButton('Meaning');
  await pressButton('Next card');

  expect(getCard(secondWord.headword)).toBeOnTheScreen();
});

test('the card before the first is the last', async () => {
  await renderCards();

  await pressButton('Previous card');

  expect(getCard(lastWord.headword)).toBeOnTheScreen();
});

test.each([
  ['a left swipe', 2, -200, State.END],
  ['a right swipe', 3, 200, State.END],
  ['a short drag', 1, -30, State.END],
  ['a cancelled swipe', 1, -200, State.CANCELLED],
])('%s from the first card ends on card %i', async (_gesture, position, translationX, endState) => {
  await renderCards();

  await dragCard(translationX, endState);

  expect(screen.getByLabelText(`Card ${position} of 3`)).toBeOnTheScreen();
});

test('flipping and paging leave the progress unchanged', async () => {
  const driver = await renderCards();
  const expectedProgress = await readProgress(driver);

  await pressButton('Meaning');
  await pressButton('Next card');

  expect(await readProgress(driver)).toEqual(expectedProgress);
});
