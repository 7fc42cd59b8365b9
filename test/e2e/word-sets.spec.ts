import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { playPairsBoard } from './support/players/pairs-player';
import { getCenter, startTouchDrag } from './support/touch-drag';

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap();
}

async function createWordSet(page: Page, name: string, wordCount: number) {
  await tapButton(page, 'Создать набор');
  await page.getByLabel('Название').fill(name);
  await tapButton(page, 'Создать');
  await tapButton(page, 'Выбрать слова');
  for (let wordIndex = 0; wordIndex < wordCount; wordIndex += 1) {
    await page.getByRole('checkbox').nth(wordIndex).tap();
  }
  await tapButton(page, 'Готово');
}

async function finishPairs(page: Page) {
  await tapButton(page, 'Пары');
  await playPairsBoard(page);
  await tapButton(page, 'Дальше');
}

async function resetKeepingWordSets(page: Page) {
  await page.goto('/settings');
  await tapButton(page, /^Сбросить прогресс/);
  await page.getByRole('switch', { name: 'Оставить мои наборы' }).tap();
  await page.getByLabel('Чтобы подтвердить').fill('стереть');
  await tapButton(page, 'Сбросить');
  await page.getByText('Прогресс сброшен').waitFor();
}

test('a set of 8 words can be played again after a reset that keeps it', async ({ page }) => {
  await page.goto('/word-sets');
  await createWordSet(page, 'Урок', 8);
  await finishPairs(page);

  await resetKeepingWordSets(page);
  await page.goto('/word-sets');
  await tapButton(page, 'Урок. 8 слов');
  await finishPairs(page);

  await expect(page.getByLabel('+80 опыта')).toBeVisible();
});

test('a swipe shows the next card without flipping it', async ({ page }) => {
  await page.goto('/word-sets');
  await createWordSet(page, 'Урок', 3);
  await tapButton(page, 'Показать');
  const card = page.getByTestId('card-area');
  const center = await getCenter(card);

  const drag = await startTouchDrag(page, card, card);
  for (const distance of [40, 80, 120, 160]) {
    await drag.moveTo({ x: center.x - distance, y: center.y });
  }
  await drag.release();

  await expect(page.getByLabel('Карточка 2 из 3')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Значение' })).toBeVisible();
});
