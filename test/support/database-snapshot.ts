import type { SqlDriver } from '@/services/database/sql-driver';

export const CORPUS_TABLES = ['Era', 'Source', 'Chapter', 'Quest', 'Word'];
export const USER_TABLES = [
  'Profile',
  'WordProgress',
  'ChapterProgress',
  'GameSession',
  'Answer',
  'ArHunt',
  'WordSet',
  'GameStats',
  'DailyActivity',
];

/** Returns the rows of `tableNames`, keyed by table. Missing and empty tables are omitted. */
export async function readTables(driver: SqlDriver, tableNames = USER_TABLES) {
  const schemaRows = await driver.executeStatement('SELECT name FROM sqlite_schema');
  const tables = {};
  for (const { name } of schemaRows.filter((row) => tableNames.includes(row.name))) {
    const rows = await driver.executeStatement(`SELECT * FROM ${name} ORDER BY rowid`);
    if (rows.length > 0) {
      tables[name] = rows;
    }
  }
  return tables;
}
