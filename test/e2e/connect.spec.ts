import { expect } from '@playwright/test';

import { getHubGameUrl } from '@/test/support/game-url';

import { expectNoLayoutFaultsOnAnyDevice } from './support/board-layout';
import { emulateDevice, test } from './support/fixtures';
import { findLongestWordQuest } from './support/longest-word-quest';
import {
  getConnectCards,
  getConnectWords,
  playConnectBoard,
} from './support/players/connect-player';
import { getCenter, startTouchDrag } from './support/touch-drag';

const GAME_URL = `${getHubGameUrl('connect')}&seed=1`;

async function startFirstLine(page) {
  await page.goto(GAME_URL);
  const [word] = await getConnectWords(page);
  const [wordCard, meaningCard] = getConnectCards(page, word);
  const drag = await startTouchDrag(page, wordCard, meaningCard);
  await expect(meaningCard).toHaveAttribute('aria-selected', 'true');
  return { drag, fingerPoint: await getCenter(meaningCard) };
}

function getLineRight(page) {
  return page.getByTestId('dragged-line').evaluate((line) => line.getBoundingClientRect().right);
}

test('two boards played by touch drags, with a rotation between, reach the result', async ({
  page,
}) => {
  await page.goto(GAME_URL);

  await playConnectBoard(page);
  await emulateDevice(page, 'phoneLandscape');
  await page.getByRole('button', { name: 'Дальше' }).tap();
  await playConnectBoard(page);
  await page.getByRole('button', { name: 'Дальше' }).tap();

  await expect(page.getByLabel('+120 опыта')).toBeVisible();
});

test('the line follows the finger within a card without a React render', async ({ page }) => {
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      renderers: new Map(),
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (window.commitCount += 1),
    };
  });
  const { drag, fingerPoint } = await startFirstLine(page);
  const commitCount = await page.evaluate('commitCount');

  await drag.moveTo({ ...fingerPoint, x: fingerPoint.x + 40 });

  await expect.poll(() => getLineRight(page)).toBeCloseTo(fingerPoint.x + 40, 0);
  expect(commitCount).toBeGreaterThan(0);
  expect(await page.evaluate('commitCount')).toBe(commitCount);
});

test('the line of a cancelled drag retracts without an answer', async ({ page }) => {
  const { drag } = await startFirstLine(page);
  await expect(page.getByTestId('dragged-line')).toHaveCSS('stroke-opacity', '1');

  await drag.cancel();

  await expect(page.getByTestId('dragged-line')).toHaveCSS('stroke-opacity', '0');
  await expect(page.getByText('0 / 10')).toBeVisible();
});

test('the cards show their whole text on every device', async ({ page }) => {
  await page.goto(findLongestWordQuest('connect').url);

  await expectNoLayoutFaultsOnAnyDevice(page, '[data-testid="drag-area"] button');
});
