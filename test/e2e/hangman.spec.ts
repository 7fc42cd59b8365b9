import { expect } from '@playwright/test';

import { expectNoLayoutFaultsOnAnyDevice } from './support/board-layout';
import { test } from './support/fixtures';
import { playHangmanBoard } from './support/players/hangman-player';
import { openLongestWord, playFirstQuest } from './support/spelling-session';

test('a hangman quest is played to its result by touch', async ({ page }) => {
  const roundCount = await playFirstQuest(page, 'hangman', playHangmanBoard);

  await expect(page.getByLabel(`+${roundCount * 10 + 20} опыта`)).toBeVisible();
});

test('the longest word and the keyboard fit on every device', async ({ page }) => {
  await openLongestWord(page, 'hangman', playHangmanBoard);

  await expectNoLayoutFaultsOnAnyDevice(
    page,
    '[data-testid=spelling-meaning], [data-testid^=hangman-]',
  );
});
