import { expect } from '@playwright/test';

import { getHubGameUrl } from '@/test/support/game-url';

import { expectNoLayoutFaults, expectNoLayoutFaultsOnAnyDevice } from './support/board-layout';
import { emulateDevice, test } from './support/fixtures';
import { findLongestWordQuest } from './support/longest-word-quest';
import {
  getEraTarget,
  getTimelineWord,
  playTimelineBoard,
} from './support/players/timeline-player';
import { getCenter, startTouchDrag } from './support/touch-drag';

const GAME_URL = `${getHubGameUrl('timeline')}&seed=1`;

test('ten rounds played by touch drags reach the result', async ({ page }) => {
  await page.goto(GAME_URL);

  for (let roundIndex = 0; roundIndex < 10; roundIndex += 1) {
    await playTimelineBoard(page);
    await page.getByRole('button', { name: 'Дальше' }).tap();
  }

  await expect(page.getByLabel('+120 опыта')).toBeVisible();
});

test('the era under the dragged card takes the colour of that era', async ({ page }) => {
  await page.goto(GAME_URL);
  const era = page.getByTestId('timeline-era').filter({ hasText: 'Империя' });

  await startTouchDrag(page, page.getByTestId('timeline-card'), era);

  await expect(era).toHaveCSS('background-color', 'rgb(224, 235, 249)');
});

test('the card of a cancelled drag returns to its slot', async ({ page }) => {
  await page.goto(GAME_URL);
  const card = page.getByTestId('timeline-card');
  const slotCenter = await getCenter(card);
  const drag = await startTouchDrag(page, card, await getEraTarget(page, true));
  await expect.poll(() => getCenter(card)).not.toEqual(slotCenter);

  await drag.cancel();

  await expect.poll(() => getCenter(card)).toEqual(slotCenter);
});

test('the feedback panel does not cover the right era on a small phone', async ({ page }) => {
  await emulateDevice(page, 'smallPhone');
  await page.goto(GAME_URL);

  await playTimelineBoard(page, false);
  await page.getByRole('button', { name: 'Дальше' }).hover({ trial: true });

  await expectNoLayoutFaults(
    page,
    '[data-testid="timeline-answer"], [data-testid="feedback-panel"]',
  );
});

test('the longest word and the eras show their whole text on every device', async ({ page }) => {
  const { word, url } = findLongestWordQuest('timeline');
  await page.goto(url);
  while ((await getTimelineWord(page)) !== word) {
    await playTimelineBoard(page);
    await page.getByRole('button', { name: 'Дальше' }).tap();
  }

  await expectNoLayoutFaultsOnAnyDevice(
    page,
    '[data-testid="timeline-card"], [data-testid="timeline-era"]',
  );
});
