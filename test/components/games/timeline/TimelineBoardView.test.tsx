import { screen, within } from '@testing-library/react-native';

import { dragBetween, startDragGame } from '@/test/support/board-drag';
import { playBoards } from '@/test/support/players/play-boards';
import {
  getEraTarget,
  getTimelineWord,
  playTimelineBoard,
} from '@/test/support/players/timeline-player';
import { corpus } from '@/test/support/shipped-corpus';

let card;

beforeEach(async () => {
  await startDragGame('timeline');
  card = screen.getByTestId('timeline-card');
});

test('ten rounds played by taps, eight of them correctly, reach the result', async () => {
  await playBoards(10, (roundIndex) => playTimelineBoard(roundIndex < 8));

  expect(screen.getByLabelText('+100 XP')).toBeOnTheScreen();
});

test('dropping the card on its era is a correct answer', async () => {
  await dragBetween(card, getEraTarget(true));

  expect(screen.getByText('Correct!')).toBeOnTheScreen();
});

test('a wrong drop marks the chosen era and the right era', async () => {
  const [wrongEra, rightEra] = [false, true].map(getEraTarget);

  await dragBetween(card, wrongEra);

  expect(wrongEra).toHaveAccessibleName(/wrong answer/);
  expect(rightEra).toHaveAccessibleName(/correct answer/);
});

test('a wrong answer replaces the card with the right era', async () => {
  const { title } = corpus.getEra(getTimelineWord().eraId);

  await playTimelineBoard(false);

  expect(within(screen.getByTestId('timeline-answer')).getByText(title.en)).toBeOnTheScreen();
});

test('releasing the card outside the eras gives no answer', async () => {
  await dragBetween(card, card);

  expect(screen.getByText('0 / 10')).toBeOnTheScreen();
});

test('a drag that does not start on the card gives no answer', async () => {
  await dragBetween(getEraTarget(false), getEraTarget(true));

  expect(screen.getByText('0 / 10')).toBeOnTheScreen();
});
