import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@/test/support/interactions';
import { playAnagramBoard } from '@/test/support/players/anagram-player';
import { playConnectBoard } from '@/test/support/players/connect-player';
import { playBoards } from '@/test/support/players/play-boards';
import { playQuizBoard } from '@/test/support/players/quiz-player';
import { createTestServices, renderApp } from '@/test/support/render-app';

async function returnToEraMap() {
  await pressButton('Reveal the words');
  await pressButton('Era map');
}

describe('finishing the three quests of the first chapter', () => {
  beforeEach(async () => {
    await renderApp(await createTestServices());
    await pressButton('Begin the story');
    await pressButton('Quest 1 of 3');
    await playBoards(5, () => playQuizBoard());
    await pressButton('Next quest');
    await playBoards(1, () => playConnectBoard());
    await pressButton('Next quest');
    await playBoards(3, () => playAnagramBoard());
  });

  test('adds 50 XP on top of the XP for 13 answers and 3 quests', async () => {
    expect(screen.getByLabelText('Chapter complete: +50 XP')).toBeOnTheScreen();

    await returnToEraMap();
    await openTab('Profile');

    expect(screen.getByText(`${13 * 10 + 3 * 20 + 50} XP`)).toBeOnTheScreen();
  });

  test('marks it done and makes the next chapter available', async () => {
    await returnToEraMap();
    await pressButton(/All chapters/);

    expect(screen.getByLabelText(/^Chapter 1, .*, done/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Chapter 2, .*, available/)).toBeOnTheScreen();
  });

  test('reveals its ten words in the museum', async () => {
    await returnToEraMap();
    await openTab('Museum');

    expect(screen.getByText('10 / 400')).toBeOnTheScreen();
  });
});
