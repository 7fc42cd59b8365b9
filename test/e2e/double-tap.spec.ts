import { expect } from '@playwright/test';

import { getHubGameUrl } from '@/test/support/game-url';

import { test } from './support/fixtures';

/** Stops the page's timers during both touches, so that machine load cannot separate them. */
async function doubleTap(page, buttonName) {
  const button = page.getByRole('button', { name: buttonName });
  await button.tap({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(150);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap that opens a dialog does not also dismiss it', async ({ page }) => {
  await page.goto(getHubGameUrl('quiz'));

  await doubleTap(page, 'Закрыть игру');

  await expect(page.getByText('Выйти из игры?')).toBeVisible();
});
