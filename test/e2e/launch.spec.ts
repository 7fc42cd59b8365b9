import { expect, test } from '@playwright/test';

test('first launch shows the era map', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('Ранняя Русь').first()).toBeVisible();
});

test('first launch shows the five tabs', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('tab')).toHaveText(['История', 'Игры', 'Охота', 'Музей', 'Профиль']);
});

test('first launch logs no error', async ({ page }) => {
  const errorMessages: string[] = [];
  page.on('pageerror', (error) => errorMessages.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errorMessages.push(message.text());
  });

  await page.goto('/');
  await page.getByText('Ранняя Русь').first().waitFor();

  expect(errorMessages).toEqual([]);
});
