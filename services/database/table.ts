import type { SqlDriver, SqlRow, SqlValue } from './sql-driver';

type ColumnType = 'scalar' | 'boolean' | 'json';

/** Maps the fields of `Row` to the columns of the same names. An absent field is stored as NULL. */
export interface Table<Row> {
  name: string;
  primaryKey: keyof Row & string;
  columns: Record<keyof Row, ColumnType>;
}

// Keeps the widest table far below SQLite's limit of 32,766 parameters per statement.
const MAX_ROWS_PER_STATEMENT = 100;

function encodeValue(value: unknown, type: ColumnType): SqlValue {
  if (value === undefined) {
    return null;
  }
  if (type === 'json') {
    return JSON.stringify(value);
  }
  return type === 'boolean' ? Number(value) : (value as SqlValue);
}

function decodeValue(value: string | number, type: ColumnType): unknown {
  if (type === 'json') {
    return JSON.parse(String(value));
  }
  return type === 'boolean' ? value === 1 : value;
}

function decodeRow(row: SqlRow, columns: [string, ColumnType][]): unknown {
  const decoded: Record<string, unknown> = {};
  for (const [name, type] of columns) {
    const value = row[name] ?? null;
    if (value !== null) {
      decoded[name] = decodeValue(value, type);
    }
  }
  return decoded;
}

/** Reads rows in insertion order, unless `clause` supplies its own WHERE or ORDER BY. */
export async function selectRows<Row>(
  driver: SqlDriver,
  table: Table<Row>,
  clause = 'ORDER BY rowid',
): Promise<Row[]> {
  const columns = Object.entries<ColumnType>(table.columns);
  const rows = await driver.executeStatement(`SELECT * FROM ${table.name} ${clause}`);
  return rows.map((row) => decodeRow(row, columns) as Row);
}

/** Inserts `rows`, updating those whose primary key exists. */
export async function upsertRows<Row>(
  driver: SqlDriver,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  const columns = Object.entries<ColumnType>(table.columns);
  const names = columns.map(([name]) => `"${name}"`);
  const placeholders = `(${names.map(() => '?').join(', ')})`;
  const assignments = columns
    .filter(([name]) => name !== table.primaryKey)
    .map(([name]) => `"${name}" = excluded."${name}"`);
  const encodedRows = rows.map((row) =>
    columns.map(([name, type]) => encodeValue(row[name as keyof Row], type)),
  );

  for (let start = 0; start < encodedRows.length; start += MAX_ROWS_PER_STATEMENT) {
    const batch = encodedRows.slice(start, start + MAX_ROWS_PER_STATEMENT);
    await driver.executeStatement(
      `INSERT INTO ${table.name} (${names.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}
       ON CONFLICT (${table.primaryKey}) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flat(),
    );
  }
}
