import { expect } from '@playwright/test';

import { getHubGameUrl } from '@/test/support/game-url';

import { expectNoLayoutFaultsOnAnyDevice } from './support/board-layout';
import { emulateDevice, test } from './support/fixtures';
import { playAnagramBoard } from './support/players/anagram-player';
import { playHangmanBoard } from './support/players/hangman-player';
import { playWordSearchBoard } from './support/players/wordsearch-player';

const PANEL = '[data-testid="feedback-panel"]';
const CORRECT_OPTION = '[aria-label$=", верный ответ"]';

async function playQuizBoard(page) {
  await page.getByTestId('quiz-option').first().tap();
}

const CASES = [
  ['quiz', playQuizBoard, CORRECT_OPTION],
  ['hangman', playHangmanBoard, '[data-testid="hangman-word"] > :first-child [dir="auto"]'],
  ['anagram', playAnagramBoard, '[data-testid="anagram-slot"]'],
  [
    'wordsearch',
    playWordSearchBoard,
    '[data-testid="wordsearch-cell"], [data-testid="wordsearch-clue"]',
  ],
] as const;

for (const [gameType, playBoard, answerSelector] of CASES) {
  test(`the feedback panel does not cover the ${gameType} answer on any device`, async ({
    page,
  }) => {
    await page.goto(`${getHubGameUrl(gameType)}&seed=1`);

    await playBoard(page);
    await expect(page.locator(PANEL)).toBeVisible();

    await expectNoLayoutFaultsOnAnyDevice(page, `${answerSelector}, ${PANEL}`);
  });
}

test('the quiz scrolls to the correct option on a small phone', async ({ page }) => {
  await emulateDevice(page, 'smallPhone');
  await page.goto(`${getHubGameUrl('quiz')}&seed=1`);

  await playQuizBoard(page);
  await page.getByRole('button', { name: 'Дальше' }).hover({ trial: true });

  await expect(page.locator(CORRECT_OPTION)).toBeInViewport({ ratio: 0.95 });
});
