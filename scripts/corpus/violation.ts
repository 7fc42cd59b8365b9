/** One defect in the corpus. */
export interface Violation {
  /** Path of the file or era directory, relative to the corpus directory. */
  filePath: string;
  /** The headword, quest id or source id, if the defect belongs to one entry of the file. */
  entryName?: string;
  message: string;
}

/** Formats a violation as one line: `<file>: <entry>: <message>`. */
export function formatViolation({ filePath, entryName, message }: Violation): string {
  return [filePath, entryName, message].filter(Boolean).join(': ');
}

/** Throws an error that lists `violations`, unless there are none. */
export function assertNoViolations(violations: Violation[]): void {
  if (violations.length > 0) {
    throw new Error(['Invalid corpus:', ...violations.map(formatViolation)].join('\n'));
  }
}
