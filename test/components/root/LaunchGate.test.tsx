import { screen } from '@testing-library/react-native';

import { readTables } from '@/test/support/database-snapshot';
import { getGameUrl } from '@/test/support/game-url';
import { pressButton, typeText } from '@/test/support/interactions';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { openTestStore } from '@/test/support/test-store';

const CORRUPT_FILE = new Uint8Array(4096).fill(7);

test('a launch opens the story tab', async () => {
  await renderApp(await createTestServices());

  expect(screen.getByLabelText('Story')).toBeSelected();
});

test('a slow database shows the loading screen', async () => {
  const services = await createTestServices();
  services.driver.latencyMs = 5000;

  await renderApp(services);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

describe('an unavailable database', () => {
  async function launchUnavailable() {
    const services = await createTestServices();
    services.driver.isUnavailable = true;
    await renderApp(services);
    return services;
  }

  test('shows an error that offers no erasing', async () => {
    await launchUnavailable();

    expect(screen.getByText('The dictionary did not open')).toBeOnTheScreen();
    expect(screen.queryByText('Erase and start over')).toBeNull();
  });

  test('opens on Retry once it is available', async () => {
    const { driver } = await launchUnavailable();
    driver.isUnavailable = false;

    await pressButton('Retry');

    expect(screen.getAllByTestId('tab')).toHaveLength(5);
  });
});

describe('a corrupt database', () => {
  beforeEach(async () => {
    await renderApp(await createTestServices({ file: CORRUPT_FILE }));
  });

  test('is named as the cause', () => {
    expect(screen.getByText('The saved data is damaged')).toBeOnTheScreen();
  });

  test('cannot be erased without the typed confirmation', async () => {
    await pressButton('Erase and start over');

    expect(screen.getByRole('button', { name: 'Erase' })).toBeDisabled();
  });

  test('is replaced after the typed confirmation', async () => {
    await pressButton('Erase and start over');
    await typeText('Type “erase” to confirm', ' ERASE ');
    await pressButton('Erase');

    expect(screen.getAllByTestId('tab')).toHaveLength(5);
  });
});

test('a database from a newer version asks for an update and is left unchanged', async () => {
  const services = await createTestServices();
  await (await openTestStore(services)).playQuiz(['veche']);
  await services.driver.executeScript('PRAGMA user_version = 99');
  const tablesBefore = await readTables(services.driver);

  await renderApp(services);

  expect(screen.getByText('Beresta needs an update')).toBeOnTheScreen();
  expect(await readTables(services.driver)).toEqual(tablesBefore);
});

test('an error thrown by a screen shows the error boundary', async () => {
  jest.spyOn(console, 'error').mockImplementation();

  await renderApp(await createTestServices(), {
    url: getGameUrl({ origin: 'quest', questId: 'unknown' }),
  });

  expect(screen.getByText('This screen did not open')).toBeOnTheScreen();
});

test('Retry on the error boundary returns to a working app', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await renderApp(await createTestServices(), {
    url: getGameUrl({ origin: 'quest', questId: 'unknown' }),
  });

  await pressButton('Retry');

  expect(screen.getAllByTestId('tab')).toHaveLength(5);
});
