import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver, SqlRow } from './sql-driver';

const DATABASE_NAME = 'beresta.db';

/** Opens the connection on first use, so that a failed open is repeated by the next call. */
export function createExpoSqlDriver(): SqlDriver {
  let connection: SQLiteDatabase | undefined;

  async function getConnection(): Promise<SQLiteDatabase> {
    connection ??= await openDatabaseAsync(DATABASE_NAME);
    return connection;
  }

  return {
    async executeScript(script) {
      await (await getConnection()).execAsync(script);
    },
    async executeStatement(statement, parameters = []) {
      return (await getConnection()).getAllAsync<SqlRow>(statement, parameters);
    },
    async deleteDatabase() {
      await connection?.closeAsync();
      connection = undefined;
      await deleteDatabaseAsync(DATABASE_NAME);
    },
  };
}
