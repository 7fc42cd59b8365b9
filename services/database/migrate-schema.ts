import { NewerSchemaError } from './database-errors';
import { INITIAL_SCHEMA } from './migrations/001-initial-schema';
import type { SqlDriver } from './sql-driver';
import { runTransaction } from './transaction';

/** The script at index N upgrades version N to N + 1. Released scripts are never edited. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Applies each pending migration in its own transaction, tracked by `PRAGMA user_version`. */
export async function migrateSchema(
  driver: SqlDriver,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await driver.executeStatement('PRAGMA user_version');
  const storedVersion = Number(row?.user_version);
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }
  for (const [offset, script] of migrations.slice(storedVersion).entries()) {
    await runTransaction(driver, async () => {
      await driver.executeScript(script);
      await driver.executeScript(`PRAGMA user_version = ${storedVersion + offset + 1}`);
    });
  }
}
