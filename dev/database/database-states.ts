import type { SqlDriver } from '@/services/database/sql-driver';

import { injectFaults } from './inject-faults';

export const SLOW_STATEMENT_LATENCY_MS = 200;
const NEWER_SCHEMA_VERSION = 999;

function reportNewerSchema(driver: SqlDriver): SqlDriver {
  return {
    ...driver,
    executeStatement: (statement, parameters) =>
      statement === 'PRAGMA user_version'
        ? Promise.resolve([{ user_version: NEWER_SCHEMA_VERSION }])
        : driver.executeStatement(statement, parameters),
  };
}

/** Fails each commit after that of the launch, which is the first transaction with a SELECT. */
function failWritesAfterLaunch(driver: SqlDriver): SqlDriver {
  let hasRead = false;
  let isLaunched = false;
  return injectFaults(driver, {
    errorMessage: 'database or disk is full',
    shouldFail(statement) {
      hasRead ||= statement.startsWith('SELECT');
      const isCommit = statement === 'COMMIT';
      if (isLaunched) {
        return isCommit;
      }
      isLaunched = hasRead && isCommit;
      return false;
    },
  });
}

const DATABASE_STATES: Record<string, (driver: SqlDriver) => SqlDriver> = {
  available: (driver) => driver,
  slow: (driver) => injectFaults(driver, { latencyMs: SLOW_STATEMENT_LATENCY_MS }),
  unavailable: (driver) => injectFaults(driver, { isUnavailable: true }),
  corrupt: (driver) =>
    injectFaults(driver, { isUnavailable: true, errorMessage: 'database disk image is malformed' }),
  'newer-schema': reportNewerSchema,
  'failing-writes': failWritesAfterLaunch,
};

/** Wraps `driver` in the faults of `stateName`, which last until the database is deleted. */
export function simulateDatabaseState(driver: SqlDriver, stateName: string): SqlDriver {
  const wrapDriver = DATABASE_STATES[stateName];
  if (!wrapDriver) {
    throw new Error(
      `Unknown database state "${stateName}". Expected one of: ${Object.keys(DATABASE_STATES).join(', ')}.`,
    );
  }
  let activeDriver = wrapDriver(driver);
  return {
    executeScript: (script) => activeDriver.executeScript(script),
    executeStatement: (statement, parameters) =>
      activeDriver.executeStatement(statement, parameters),
    deleteDatabase() {
      activeDriver = driver;
      return driver.deleteDatabase();
    },
  };
}
