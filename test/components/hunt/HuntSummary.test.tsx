import { screen } from '@testing-library/react-native';

import { pressButton, pressElement } from '@/test/support/interactions';
import { corpus } from '@/test/support/shipped-corpus';

import { closeMeaningSheet, startHunt } from './hunt-driver';

async function endHuntAfterOneCard() {
  const hunt = await startHunt();
  await hunt.collectCard(hunt.cards[0].direction);
  await closeMeaningSheet();
  await pressButton('End hunt');
  await pressButton('End now');
  return hunt;
}

test('ending early shows the XP of the found words without the bonus', async () => {
  await endHuntAfterOneCard();

  expect(screen.getByText('1/5')).toBeOnTheScreen();
  expect(screen.getByLabelText('+15 XP')).toBeOnTheScreen();
});

test('ending without a word shows advice instead of a score', async () => {
  await startHunt();

  await pressButton('End hunt');
  await pressButton('End now');

  expect(screen.getByText(/follow the arrow/)).toBeOnTheScreen();
  expect(screen.queryByText('0/5')).toBeNull();
});

test('a hunt that crosses a level threshold shows the banner', async () => {
  const { cards, collectCard } = await startHunt();

  for (const { direction } of cards) {
    await collectCard(direction);
    await closeMeaningSheet();
  }

  expect(screen.getByLabelText(/New level 2/)).toBeOnTheScreen();
});

test('a found word opens its detail', async () => {
  const { app, cards } = await endHuntAfterOneCard();

  await pressElement(screen.getByText(corpus.getWord(cards[0].wordId).meaning.en));

  expect(app.getPathname()).toBe(`/word/${cards[0].wordId}`);
});

test('Replay starts a new hunt', async () => {
  await endHuntAfterOneCard();

  await pressButton('Replay');

  expect(screen.getByText('Found 0 / 5')).toBeOnTheScreen();
});

test('Back returns to the hunt tab without a question', async () => {
  const { app } = await endHuntAfterOneCard();

  await pressButton('Back');

  expect(app.getPathname()).toBe('/hunt');
});
