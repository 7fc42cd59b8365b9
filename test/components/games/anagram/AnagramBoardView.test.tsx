import { fireEvent, screen } from '@testing-library/react-native';

import { startSpellingRound } from '@/test/components/games/shared/letters/start-spelling-round';
import { getHubGameUrl } from '@/test/support/game-url';
import { getTextContent, pressButton, pressElement } from '@/test/support/interactions';
import { playAnagramBoard } from '@/test/support/players/anagram-player';
import { playBoards } from '@/test/support/players/play-boards';
import { pressLetters } from '@/test/support/players/spelling-board';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { getLastAnnouncement } from '@/test/support/screen-reader';

function getSlotText() {
  return screen
    .getAllByTestId('anagram-slot')
    .map((slot) => getTextContent(slot) || '_')
    .join('');
}

describe('one round', () => {
  beforeEach(() => startSpellingRound('anagram', 'вещий'));

  test('Undo is disabled while no tile is placed', () => {
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('Undo removes the latest tile', async () => {
    await pressLetters('вщ');

    await pressButton('Undo');

    expect(getSlotText()).toBe('В____');
  });

  test('pressing a placed tile removes it', async () => {
    await pressLetters('ще');

    await pressButton('Position 1: Щ');

    expect(getSlotText()).toBe('_Е___');
  });

  test('a double tap places a tile once', async () => {
    const tile = screen.getByLabelText('В');

    fireEvent.press(tile);
    await pressElement(tile);

    expect(getSlotText()).toBe('В____');
  });

  test('a move is announced', async () => {
    await pressLetters('ве');

    expect(getLastAnnouncement()).toEqual('Е in position 2 of 5');
  });

  test('a misspelled word is a wrong answer', async () => {
    await pressLetters('вещйи');

    expect(screen.getByRole('heading', { name: 'Not quite' })).toBeOnTheScreen();
  });

  test('"I don’t know" shows the solution in the slots', async () => {
    await pressButton('I don’t know');

    expect(getSlotText()).toBe('ВЕЩИЙ');
  });
});

test('ten solved rounds end with a result of 120 XP', async () => {
  await renderApp(await createTestServices(), { url: getHubGameUrl('anagram') });

  await playBoards(10, () => playAnagramBoard());

  expect(screen.getByLabelText('+120 XP')).toBeOnTheScreen();
});
