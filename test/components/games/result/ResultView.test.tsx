import { screen } from '@testing-library/react-native';

import { addXp } from '@/lib/progress/xp';
import { readTables } from '@/test/support/database-snapshot';
import { getGameUrl } from '@/test/support/game-url';
import { pressButton, pressElement } from '@/test/support/interactions';
import { playBoards } from '@/test/support/players/play-boards';
import { getQuizWord, playQuizBoard } from '@/test/support/players/quiz-player';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { corpus } from '@/test/support/shipped-corpus';
import { openTestStore } from '@/test/support/test-store';

const [quest] = corpus.quests;

/** Finishes the first quest with only its first answer wrong. */
async function finishQuest() {
  const services = await createTestServices();
  const app = await renderApp(services, {
    url: getGameUrl({ origin: 'quest', questId: quest.id }),
  });
  const wrongWord = getQuizWord();
  await playBoards(quest.wordIds.length, (roundIndex) => playQuizBoard(roundIndex > 0));
  return { app, wrongWord, driver: services.driver };
}

/** Completes the first chapter from `initialXp`: 70 XP for the quest and a bonus of 50 XP. */
async function completeChapter(initialXp) {
  const services = await createTestServices();
  const { playQuests, commitChange } = await openTestStore(services);
  await playQuests(corpus.quests.slice(1, 3).map(({ id }) => id));
  await commitChange(({ profile }) => ({ profile: addXp(profile, initialXp - profile.xp) }));
  const app = await renderApp(services, {
    url: getGameUrl({ origin: 'quest', questId: quest.id }),
  });
  await playBoards(quest.wordIds.length, () => playQuizBoard());
  return app;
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

test('a replay of the last quest still leads to the reveal of the chapter', async () => {
  const app = await completeChapter(200);
  await pressButton('Replay');
  await playBoards(quest.wordIds.length, () => playQuizBoard());

  await pressButton('Reveal the words');

  expect(app.getPathname()).toBe(`/chapter-complete/${quest.chapterId}`);
});

test('a level reached by the chapter bonus is shown on the result', async () => {
  await completeChapter(300);

  expect(screen.getByLabelText(/^New level 3/)).toBeOnTheScreen();
});

test('a level reached before the chapter bonus is shown on the result', async () => {
  await completeChapter(350);

  expect(screen.getByLabelText(/^New level 3/)).toBeOnTheScreen();
});
