import type { SqlDriver } from '@/services/database/sql-driver';

import { simulateLatency } from '../simulate-latency';

export interface SqlFaults {
  /** Delay before each statement. */
  latencyMs: number;
  /** Rejects every statement. */
  isUnavailable: boolean;
  /** Rejects the statements for which it returns true. */
  shouldFail: (statement: string) => boolean;
  /** The message of each rejection. */
  errorMessage: string;
}

export type FaultySqlDriver = SqlDriver & SqlFaults;

const DEFAULT_FAULTS: SqlFaults = {
  latencyMs: 0,
  isUnavailable: false,
  shouldFail: () => false,
  errorMessage: 'disk I/O error',
};

/** Wraps `driver`. The result's fault fields are mutable and apply to the next statement. */
export function injectFaults(driver: SqlDriver, faults: Partial<SqlFaults> = {}): FaultySqlDriver {
  async function simulateFaults(statement: string): Promise<void> {
    await simulateLatency(faultyDriver.latencyMs);
    if (faultyDriver.isUnavailable || faultyDriver.shouldFail(statement)) {
      throw new Error(faultyDriver.errorMessage);
    }
  }

  const faultyDriver: FaultySqlDriver = {
    ...DEFAULT_FAULTS,
    ...faults,
    async executeScript(script) {
      await simulateFaults(script);
      return driver.executeScript(script);
    },
    async executeStatement(statement, parameters) {
      await simulateFaults(statement);
      return driver.executeStatement(statement, parameters);
    },
    deleteDatabase: () => driver.deleteDatabase(),
  };
  return faultyDriver;
}
