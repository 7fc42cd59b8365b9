import type { SqlDriver } from './sql-driver';

/** Runs `work` in a write transaction and rolls it back if `work` or the commit fails. */
export async function runTransaction(driver: SqlDriver, work: () => Promise<void>): Promise<void> {
  try {
    await driver.executeScript('BEGIN IMMEDIATE');
    await work();
    await driver.executeScript('COMMIT');
  } catch (error) {
    // After errors such as SQLITE_FULL the transaction is already rolled back and ROLLBACK fails.
    // That failure must not replace `error`.
    await Promise.allSettled([driver.executeScript('ROLLBACK')]);
    throw error;
  }
}
