/** One defect in the corpus. */
export interface Violation {
  /** Path of the file or era directory, relative to the corpus directory. Absent for a total. */
  filePath?: string;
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

/** Prints `violations` and their count. Sets the exit code to 1 if there are any. */
export function reportViolations(violations: Violation[]): void {
  for (const line of violations.map(formatViolation).sort()) console.log(line);
  console.log(`Violations: ${violations.length}`);
  if (violations.length > 0) process.exitCode = 1;
}
