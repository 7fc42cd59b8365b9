import { fireEvent, screen, within } from '@testing-library/react-native';

import { MISMATCH_DURATION_MS } from '@/components/games/pairs/PairsBoardView';
import { planSession } from '@/lib/games/session-plan';
import { getFirstSentence } from '@/lib/text/sentences';
import { getGameUrl } from '@/test/support/game-url';
import { advanceTime, pressButton } from '@/test/support/interactions';
import {
  flipCard,
  getCard,
  measurePairsArea,
  playPairsBoard,
} from '@/test/support/players/pairs-player';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { getLastAnnouncement } from '@/test/support/screen-reader';
import { createSelectionContext } from '@/test/support/selection-context';

const SEED = 1;
const REQUEST = { origin: 'hub', gameType: 'pairs', filter: {} };
// The app generates the same board, because it plans the same request with the same seed.
const [{ words, cards }] = planSession(REQUEST, createSelectionContext({ seed: SEED })).boards;
const [firstPair, secondPair] = words.map((word) => ({
  word,
  headwordIndex: cards.findIndex((card) => card.word === word && card.content === 'headword'),
  meaningIndex: cards.findIndex((card) => card.word === word && card.content === 'meaning'),
}));

async function startPairs(flippedIndexes = []) {
  const services = await createTestServices({ seed: SEED });
  await renderApp(services, { url: getGameUrl(REQUEST) });
  measurePairsArea();
  for (const cardIndex of flippedIndexes) {
    await flipCard(cardIndex);
  }
  return services;
}

test('a face-down card exposes no text to the screen reader', async () => {
  await startPairs();

  expect(getCard(0)).toHaveAccessibleName('Card 1, face down');
  expect(within(getCard(0)).queryByText(/./)).toBeNull();
});

test('a flipped card is announced', async () => {
  await startPairs([firstPair.headwordIndex]);

  expect(getLastAnnouncement()).toEqual(
    `Card ${firstPair.headwordIndex + 1}: ${firstPair.word.headword}`,
  );
});

test('a flipped card plays the selection haptic', async () => {
  const { feedbackPlayer } = await startPairs([0]);

  expect(feedbackPlayer.playHaptic.mock.calls).toEqual([['selection']]);
});

describe('a mismatch', () => {
  beforeEach(() => startPairs([firstPair.headwordIndex, secondPair.meaningIndex]));

  test('is named in the labels of both cards', () => {
    expect(screen.getAllByLabelText(/not a pair/)).toHaveLength(2);
  });

  test('turns back after its timeout', async () => {
    await advanceTime(MISMATCH_DURATION_MS);

    expect(screen.getAllByLabelText(/face down/)).toHaveLength(12);
  });

  test('does not block the next card', async () => {
    expect(await flipCard(firstPair.meaningIndex)).toContain(firstPair.word.meaning.en);
  });
});

test('a double tap on the second card does not skip the mismatch', async () => {
  await startPairs([firstPair.headwordIndex]);

  fireEvent.press(getCard(secondPair.meaningIndex));
  await advanceTime(100);

  expect(await flipCard(secondPair.meaningIndex)).toContain('not a pair');
});

test('a match shows a line of the history of its word', async () => {
  await startPairs([firstPair.headwordIndex, firstPair.meaningIndex]);

  expect(screen.getByText(getFirstSentence(firstPair.word.context.en))).toBeOnTheScreen();
});

test('a match that counts as wrong says why', async () => {
  const { headwordIndex, meaningIndex } = firstPair;
  const mismatches = [
    headwordIndex,
    secondPair.meaningIndex,
    meaningIndex,
    secondPair.meaningIndex,
  ];

  await startPairs([...mismatches, headwordIndex, meaningIndex]);

  expect(screen.getByText('Found after a miss')).toBeOnTheScreen();
});

test('six correct pairs end with a result of 80 XP', async () => {
  await startPairs();

  await playPairsBoard();
  await pressButton('Continue');

  expect(screen.getByLabelText('+80 XP')).toBeOnTheScreen();
});
