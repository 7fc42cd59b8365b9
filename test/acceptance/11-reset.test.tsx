import { readTables, USER_TABLES } from '@/test/support/database-snapshot';
import { expectFirstLaunchState } from '@/test/support/first-launch-state';
import { openTab, pressButton, typeText } from '@/test/support/interactions';
import { populateUserTables } from '@/test/support/populate-user-tables';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { openTestStore } from '@/test/support/test-store';

async function resetFromProfile(services) {
  // The museum is opened first, so that the reset must update screens that are already mounted.
  await renderApp(services, { url: '/museum' });
  await openTab('Profile');
  await pressButton('Reset progress');
  await typeText(/to confirm/, ' Erase ');
  await pressButton('Reset');
  await pressButton('Got it');
}

test('after a confirmed reset, the screens show the first-launch state', async () => {
  const services = await createTestServices();
  await populateUserTables(services);

  await resetFromProfile(services);

  await expectFirstLaunchState();
});

test('after a confirmed reset, the user tables equal those of a fresh install', async () => {
  const freshServices = await createTestServices();
  await openTestStore(freshServices);
  const services = await createTestServices();
  await populateUserTables(services);
  expect(Object.keys(await readTables(services.driver))).toHaveLength(USER_TABLES.length);

  await resetFromProfile(services);

  expect(await readTables(services.driver)).toEqual(await readTables(freshServices.driver));
});
