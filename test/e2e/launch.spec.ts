import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('first launch shows the era map', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('Ранняя Русь').first()).toBeVisible();
});

test('first launch shows the five tabs', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('tab')).toHaveText(['История', 'Игры', 'Охота', 'Музей', 'Профиль']);
});
