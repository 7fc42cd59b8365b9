import { expect } from '@playwright/test';

import { normalizeLetters } from '@/lib/text/normalize';
import { getHubGameUrl } from '@/test/support/game-url';

import { expectNoLayoutFaults, expectNoLayoutFaultsOnAnyDevice } from './support/board-layout';
import { emulateDevice, test } from './support/fixtures';
import { findLongestWordQuest } from './support/longest-word-quest';
import { findHiddenWords, playWordSearchBoard } from './support/players/wordsearch-player';
import { startTouchDrag } from './support/touch-drag';

const GAME_URL = `${getHubGameUrl('wordsearch')}&seed=1`;
/** Every cell and button, the progress bar and the six listed words. */
const CONTROLS = ':is(button, [role="progressbar"], [data-testid="wordsearch-clue"]):visible';

test('a board played by touch drags reaches the result', async ({ page }) => {
  await page.goto(GAME_URL);

  await playWordSearchBoard(page);
  await page.getByRole('button', { name: 'Дальше' }).tap();

  await expect(page.getByLabel('+80 опыта')).toBeVisible();
});

test('the panel spells the selected letters during a drag', async ({ page }) => {
  await page.goto(GAME_URL);
  const [{ headword, firstCell, lastCell }] = await findHiddenWords(page);

  await startTouchDrag(page, firstCell, lastCell);

  await expect(page.getByTestId('wordsearch-selection')).toHaveText(
    normalizeLetters(headword).toUpperCase(),
  );
});

test('the release of a stray mouse drag does not count as a tap', async ({ page }) => {
  await page.goto(GAME_URL);
  const cells = page.getByTestId('wordsearch-cell');

  await cells.nth(0).dragTo(cells.nth(1), { steps: 4 });
  await cells.nth(0).click();

  await expect(cells.nth(0)).toHaveAttribute('aria-selected', 'true');
});

test('a tablet in landscape shows a whole 10×10 grid and no overlapping controls', async ({
  page,
}) => {
  await emulateDevice(page, 'tabletLandscape');
  await page.goto(GAME_URL);

  await expect(page.getByTestId('wordsearch-cell')).toHaveCount(100);
  await expectNoLayoutFaults(page, CONTROLS);
});

test('the grid and the word list are whole on every device', async ({ page }) => {
  await page.goto(findLongestWordQuest('wordsearch').url);
  await expect(page.getByTestId('wordsearch-cell')).toHaveCount(64);

  await expectNoLayoutFaultsOnAnyDevice(page, CONTROLS);
});
