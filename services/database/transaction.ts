import type { SqlDriver } from './sql-driver';

/** Runs `work` in a write transaction and rolls it back if `work` or the commit fails. */
export async function runTransaction<Result>(
  driver: SqlDriver,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await driver.executeScript('BEGIN IMMEDIATE');
    const result = await work();
    await driver.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After errors such as SQLITE_FULL the transaction is already rolled back and ROLLBACK fails.
    // That failure must not replace `error`.
    await Promise.allSettled([driver.executeScript('ROLLBACK')]);
    throw error;
  }
}
