import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { playAnagramBoard } from './support/players/anagram-player';
import { playConnectBoard } from './support/players/connect-player';
import { createAppDriver } from './tour/app-driver';
import { answerQuiz, closeFeedback } from './tour/game-moves';

async function playBoards(app, boardCount, playBoard) {
  for (let boardIndex = 0; boardIndex < boardCount; boardIndex += 1) {
    await playBoard(app.page);
    await closeFeedback(app);
  }
}

async function expectFirstChapterDone({ page, tapTab, getButtonWithText }) {
  await tapTab('museum');
  await expect(page.getByText('10 / 400')).toBeVisible();
  await tapTab('story');
  await expect(getButtonWithText('Глава 2')).toHaveAccessibleName(/открыта/);
}

test('a new user finishes the first chapter and keeps it after a reload', async ({ page }) => {
  const app = createAppDriver(page, { language: 'ru', fontScale: 1 });
  await app.openApp('/');

  await app.getButtonWithText('Начать путь').tap();
  await app.getButtonWithText('Задание 1 из 3').tap();
  await playBoards(app, 5, () => answerQuiz(app, { isCorrect: true }));
  await app.tapButton('result.nextQuest');
  await playBoards(app, 1, playConnectBoard);
  await app.tapButton('result.nextQuest');
  await playBoards(app, 3, playAnagramBoard);
  await app.tapButton('result.revealWords');
  await app.getButtonWithText('На карту').tap();
  await app.getButtonWithText('Все главы').tap();

  await expectFirstChapterDone(app);
  await page.reload();
  await expectFirstChapterDone(app);
});
