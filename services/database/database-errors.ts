/** The database was written by a later release of the app. */
export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Schema version ${storedVersion} exceeds the supported version ${supportedVersion}.`);
  }
}

export type DatabaseFailure = 'newer-schema' | 'corrupt' | 'unavailable';

// expo-sqlite exposes no result code; these are the texts of SQLITE_CORRUPT and SQLITE_NOTADB.
const CORRUPTION_MESSAGE = /malformed|file is not a database/;

/** Classifies an `error` thrown while the database was opened or read. */
export function classifyDatabaseError(error: unknown): DatabaseFailure {
  if (error instanceof NewerSchemaError) {
    return 'newer-schema';
  }
  const isInvalidJsonColumn = error instanceof SyntaxError;
  return isInvalidJsonColumn || CORRUPTION_MESSAGE.test(String(error)) ? 'corrupt' : 'unavailable';
}
