import { expect } from '@playwright/test';

import { DEVICES, emulateDevice, test } from './support/fixtures';

const LANDSCAPE_KEYBOARD_HEIGHT_DP = 205;

test('the guide scrolls to the last hall from a filtered list', async ({ page }) => {
  await page.goto('/museum');
  await page.getByRole('button', { name: 'Выучено' }).click();

  await page.getByRole('button', { name: 'Путеводитель' }).click();
  await page.getByRole('button', { name: 'Зал XX века' }).click();

  await expect(page.getByRole('heading', { name: 'Зал XX века' })).toBeInViewport({ ratio: 0.9 });
});

test('the note field and its button fit in the height above a landscape keyboard', async ({
  page,
}) => {
  const { width, height } = DEVICES.phoneLandscape.viewport;
  await page.goto('/word/veche');
  await page.getByRole('button', { name: 'Добавить заметку' }).click();

  await emulateDevice(page, 'phoneLandscape');
  await page.setViewportSize({ width, height: height - LANDSCAPE_KEYBOARD_HEIGHT_DP });

  await expect(page.getByLabel('Текст заметки')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Готово' })).toBeInViewport({ ratio: 1 });
});
