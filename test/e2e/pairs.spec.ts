import { expect } from '@playwright/test';

import { expectNoLayoutFaultsOnAnyDevice } from './support/board-layout';
import { test } from './support/fixtures';
import { findLongestWordQuest } from './support/longest-word-quest';
import { playPairsBoard } from './support/players/pairs-player';

test.beforeEach(({ page }) => page.goto(findLongestWordQuest('pairs').url));

test('pairs is played to its result by touch', async ({ page }) => {
  await playPairsBoard(page);
  await page.getByRole('button', { name: 'Дальше' }).tap();

  await expect(page.getByLabel('+80 опыта')).toBeVisible();
});

test('the cards and the completion panel fit on every device', async ({ page }) => {
  await playPairsBoard(page);
  await expect(page.getByTestId('feedback-panel')).toBeVisible();

  await expectNoLayoutFaultsOnAnyDevice(
    page,
    '[data-testid=pairs-card], [data-testid=feedback-panel]',
  );
});
