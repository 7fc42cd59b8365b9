import initSqlJs from 'sql.js';

import { simulateLatency } from '@/dev/hunt/simulate-latency';
import type { SqlDriver, SqlRow } from '@/services/database/sql-driver';

export interface FakeSqlDriver extends SqlDriver {
  /** Delay before each statement. */
  latencyMs: number;
  /** Rejects every statement. */
  isUnavailable: boolean;
  /** Rejects the statements for which it returns true. */
  shouldFail: (statement: string) => boolean;
  /** Returns the database file. Like a process exit, this discards an open transaction. */
  exportFile: () => Uint8Array;
}

/** Creates a driver over a real in-memory SQLite database, empty or opened from `file`. */
export async function createFakeSqlDriver(file?: Uint8Array): Promise<FakeSqlDriver> {
  const { Database } = await initSqlJs();
  let database = new Database(file?.slice());

  async function simulateFaults(statement: string) {
    await simulateLatency(driver.latencyMs);
    if (driver.isUnavailable || driver.shouldFail(statement)) {
      throw new Error('disk I/O error');
    }
  }

  const driver: FakeSqlDriver = {
    latencyMs: 0,
    isUnavailable: false,
    shouldFail: () => false,
    exportFile() {
      // SAVEPOINT opens a transaction if none is open, so ROLLBACK is valid in both cases.
      database.exec('SAVEPOINT process_exit; ROLLBACK');
      return database.export();
    },
    async executeScript(script) {
      await simulateFaults(script);
      database.exec(script);
    },
    async executeStatement(statement, parameters) {
      await simulateFaults(statement);
      const prepared = database.prepare(statement, parameters);
      try {
        const rows: SqlRow[] = [];
        while (prepared.step()) {
          rows.push(prepared.getAsObject() as SqlRow);
        }
        return rows;
      } finally {
        prepared.free();
      }
    },
    deleteDatabase() {
      database.close();
      database = new Database();
      return Promise.resolve();
    },
  };
  return driver;
}
