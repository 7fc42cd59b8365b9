import { readFileSync } from 'node:fs';

import expectedProgress from '@/test/fixtures/schema-v1-progress.json';
import { readTables } from '@/test/support/database-snapshot';
import { NOW } from '@/test/support/selection-context';
import { createStoreServices } from '@/test/support/test-store';

describe('a database at schema version 1', () => {
  async function createServicesFromFixture() {
    const services = await createStoreServices();
    await services.driver.executeScript(readFileSync('test/fixtures/schema-v1.sql', 'utf8'));
    return services;
  }

  test('opens with its progress, notes, word sets and settings', async () => {
    const { repository } = await createServicesFromFixture();

    expect((await repository.openDatabase(NOW)).progress).toMatchObject(expectedProgress);
  });

  test('keeps its sessions, answers and hunts', async () => {
    const { driver, repository } = await createServicesFromFixture();
    const history = await readTables(driver, ['GameSession', 'Answer', 'ArHunt']);

    await repository.openDatabase(NOW);

    expect(await readTables(driver)).toMatchObject(history);
  });
});
