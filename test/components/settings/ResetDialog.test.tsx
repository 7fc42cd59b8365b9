import { screen } from '@testing-library/react-native';

import { pressButton, pressElement, typeText } from '@/test/support/interactions';
import { populateUserTables } from '@/test/support/populate-user-tables';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { readStoredProgress } from '@/test/support/test-store';

const USER_CONTENT_CATEGORIES = /^(Word sets|Notes|Settings, including language and theme)$/;

let services;
let initialProgress;

function getKeepSwitch() {
  return screen.getByRole('switch', { name: 'Keep my word sets, notes and settings' });
}

async function confirmReset() {
  await typeText(/to confirm/, 'erase');
  await pressButton('Reset');
}

beforeEach(async () => {
  services = await createTestServices();
  initialProgress = await populateUserTables(services);
  await renderApp(services, { url: '/settings' });
  await pressButton('Reset progress');
});

test('by default, word sets, notes and settings are listed as erased', () => {
  expect(getKeepSwitch()).not.toBeChecked();
  expect(screen.getAllByText(USER_CONTENT_CATEGORIES)).toHaveLength(3);
});

test('the switch removes word sets, notes and settings from the list', async () => {
  await pressElement(getKeepSwitch());

  expect(screen.queryByText(USER_CONTENT_CATEGORIES)).toBeNull();
  expect(screen.getByText('Favourites')).toBeOnTheScreen();
});

test('a reset with the switch on keeps word sets, notes and settings', async () => {
  await pressElement(getKeepSwitch());
  await confirmReset();

  const { profile, words, wordSets } = await readStoredProgress(services);
  expect(profile).toMatchObject({ xp: 0, theme: 'dark' });
  expect(Object.values(words)).toMatchObject([{ note: 'see chronicle', collected: false }]);
  expect(wordSets).toEqual(initialProgress.wordSets);
});

test('a wrong confirmation word leaves Reset disabled', async () => {
  await typeText(/to confirm/, 'yes');

  expect(screen.getByRole('button', { name: 'Reset' })).toBeDisabled();
});

test('Cancel erases nothing', async () => {
  await typeText(/to confirm/, 'erase');
  await pressButton('Cancel');

  expect((await readStoredProgress(services)).profile).toEqual(initialProgress.profile);
});

test('a completed reset is reported', async () => {
  await confirmReset();

  expect(screen.getByText('Progress has been reset')).toBeOnTheScreen();
});

test('both buttons are disabled during a slow write', async () => {
  services.driver.latencyMs = 1000;

  await confirmReset();

  expect(screen.getByRole('button', { name: 'Erasing…' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('cancelling after a failed write returns to the filled-in confirmation', async () => {
  services.driver.isUnavailable = true;
  await confirmReset();

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Reset' })).toBeEnabled();
});
