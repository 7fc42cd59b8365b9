import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createSearchKey, removeStressMarks } from '@/lib/text/normalize';

import { readTsvPairs } from './tsv';

/** One row of a stress list. A homograph has one row for each pronunciation. */
export interface StressEntry {
  listName: string;
  /** The `createSearchKey` form of the headword. */
  searchKey: string;
  accentedForm: string;
}

/** Reads every `dictionaries/stress-*.tsv` file in `sourcesDirectory`, without proper names. */
export function readStressEntries(sourcesDirectory: string): StressEntry[] {
  const dictionariesDirectory = path.join(sourcesDirectory, 'dictionaries');
  const fileNames = readdirSync(dictionariesDirectory).filter((fileName) =>
    /^stress-.+\.tsv$/.test(fileName),
  );
  if (fileNames.length === 0) throw new Error(`No stress-*.tsv file in ${dictionariesDirectory}`);

  return fileNames.flatMap((fileName) =>
    readTsvPairs(path.join(dictionariesDirectory, fileName))
      .filter(([headword]) => headword === headword.toLowerCase())
      .map(([headword, accentedForm]) => ({
        listName: path.basename(fileName, '.tsv'),
        searchKey: createSearchKey(headword),
        accentedForm,
      })),
  );
}

/** Returns the zero-based index of each stressed letter, not counting the stress marks. */
export function getStressIndexes({ accentedForm }: StressEntry): number[] {
  return [...accentedForm.matchAll(/\u0301/g)].map(
    (mark) => removeStressMarks(accentedForm.slice(0, mark.index)).length - 1,
  );
}

/** Formats an entry as `<accented form> (<list>, stressIndex <index>)`. */
export function formatStressEntry(entry: StressEntry): string {
  const stressIndexes = getStressIndexes(entry).join(' or ');
  return `${entry.accentedForm} (${entry.listName}, stressIndex ${stressIndexes})`;
}
