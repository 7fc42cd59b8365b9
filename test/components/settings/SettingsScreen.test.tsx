import { screen } from '@testing-library/react-native';

import { PALETTES } from '@/constants/palette';
import { DEFAULT_SETTINGS } from '@/lib/progress/profile-rules';
import { pressButton, pressElement } from '@/test/support/interactions';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { readStoredProgress } from '@/test/support/test-store';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await renderApp(services, { url: '/settings' });
});

test.each([
  ['radio', 'Dark', { theme: 'dark' }],
  ['switch', 'Sounds', { isSoundEnabled: false }],
  ['switch', 'Haptics', { isHapticsEnabled: false }],
  ['switch', 'Dictionary mode', { isDictionaryMode: true }],
])('the %s "%s" stores only %j', async (role, name, expected) => {
  await pressElement(screen.getByRole(role, { name }));

  const { profile } = await readStoredProgress(services);
  expect(profile).toMatchObject({ ...DEFAULT_SETTINGS, ...expected });
});

test('a chosen theme applies at once', async () => {
  await pressElement(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(screen.getByText('Settings')).toHaveStyle({ color: PALETTES.dark.text });
});

test('a chosen language applies at once', async () => {
  await pressButton('Language');
  await pressElement(screen.getByRole('radio', { name: 'Русский' }));

  expect(screen.getByRole('heading', { name: 'Настройки' })).toBeOnTheScreen();
});

test('the About row opens the about screen', async () => {
  await pressButton('About');

  expect(screen.getByRole('heading', { name: 'About' })).toBeOnTheScreen();
});
