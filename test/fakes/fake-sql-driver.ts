import initSqlJs from 'sql.js';

import { type FaultySqlDriver, injectFaults } from '@/dev/database/inject-faults';
import type { SqlRow } from '@/services/database/sql-driver';

export interface FakeSqlDriver extends FaultySqlDriver {
  /** Returns the database file. Like a process exit, this discards an open transaction. */
  exportFile: () => Uint8Array;
}

/** Creates a driver over a real in-memory SQLite database, empty or opened from `file`. */
export async function createFakeSqlDriver(file?: Uint8Array): Promise<FakeSqlDriver> {
  const { Database } = await initSqlJs();
  let database = new Database(file?.slice());

  function exportFile() {
    // SAVEPOINT opens a transaction if none is open, so ROLLBACK is valid in both cases.
    database.exec('SAVEPOINT process_exit; ROLLBACK');
    return database.export();
  }

  const driver = injectFaults({
    async executeScript(script) {
      database.exec(script);
    },
    async executeStatement(statement, parameters) {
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
    async deleteDatabase() {
      database.close();
      database = new Database();
    },
  });
  // The wrapper reads its faults from `driver`, so a copy would ignore later assignments.
  return Object.assign(driver, { exportFile });
}
