import { readFileSync } from 'node:fs';

/** Reads a tab-separated file that has two columns and no header row. */
export function readTsvPairs(filePath: string): [string, string][] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .filter(Boolean)
    .map((line) => {
      const [key = '', value = ''] = line.split('\t');
      return [key, value];
    });
}
