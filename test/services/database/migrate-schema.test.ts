import { NewerSchemaError } from '@/services/database/database-errors';
import { migrateSchema } from '@/services/database/migrate-schema';
import { createFakeSqlDriver } from '@/test/fakes/fake-sql-driver';

const CREATE_TABLE = 'CREATE TABLE Item (id INTEGER); INSERT INTO Item VALUES (1)';
const ADD_COLUMN = "ALTER TABLE Item ADD name TEXT DEFAULT 'default'";

async function createVersion1Driver() {
  const driver = await createFakeSqlDriver();
  await migrateSchema(driver, [CREATE_TABLE]);
  return driver;
}

test('only pending migrations run', async () => {
  const driver = await createVersion1Driver();

  await migrateSchema(driver, [CREATE_TABLE, ADD_COLUMN]);

  expect(await driver.executeStatement('SELECT * FROM Item')).toEqual([{ id: 1, name: 'default' }]);
});

test('a migration that fails midway is rolled back', async () => {
  const driver = await createVersion1Driver();

  await expect(migrateSchema(driver, [CREATE_TABLE, `${ADD_COLUMN}; INVALID`])).rejects.toThrow(
    'syntax error',
  );

  expect(await driver.executeStatement('SELECT * FROM Item, pragma_user_version')).toEqual([
    { id: 1, user_version: 1 },
  ]);
});

test('a database with a newer schema is rejected', async () => {
  await expect(migrateSchema(await createVersion1Driver(), [])).rejects.toThrow(NewerSchemaError);
});
