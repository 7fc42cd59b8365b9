import { screen } from '@testing-library/react-native';

import { readTables } from '@/test/support/database-snapshot';
import { getGameUrl } from '@/test/support/game-url';
import { pressButton, pressElement } from '@/test/support/interactions';
import { playBoards } from '@/test/support/players/play-boards';
import { getQuizWord, playQuizBoard } from '@/test/support/players/quiz-player';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { corpus } from '@/test/support/shipped-corpus';

/** Finishes the first quest with only its first answer wrong. */
async function finishQuest() {
  const [quest] = corpus.quests;
  const services = await createTestServices();
  const app = await renderApp(services, {
    url: getGameUrl({ origin: 'quest', questId: quest.id }),
  });
  const wrongWord = getQuizWord();
  await playBoards(quest.wordIds.length, (roundIndex) => playQuizBoard(roundIndex > 0));
  return { app, wrongWord, driver: services.driver };
}

test('a word answered wrong opens its detail', async () => {
  const { app, wrongWord } = await finishQuest();

  await pressElement(screen.getByText(wrongWord.meaning.en));

  expect(app.getPathname()).toBe(`/word/${wrongWord.id}`);
});

test('Replay starts a new session', async () => {
  const { driver } = await finishQuest();

  await pressButton('Replay');

  expect((await readTables(driver)).GameSession).toMatchObject([
    { status: 'finished' },
    { status: 'active' },
  ]);
});

test('Back changes no stored data', async () => {
  const { driver } = await finishQuest();
  const tablesBefore = await readTables(driver);

  await pressButton('Back');

  expect(await readTables(driver)).toEqual(tablesBefore);
});
