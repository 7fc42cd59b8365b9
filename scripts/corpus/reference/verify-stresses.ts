import { createSearchKey } from '@/lib/text/normalize';

import type { CorpusFiles } from '../read-corpus-files';
import { checkCondition, createWordRule } from '../rules/rule';
import type { WordEntry } from '../schemas';
import type { Violation } from '../violation';
import {
  formatStressEntry,
  getStressIndexes,
  readStressEntries,
  type StressEntry,
} from './stress-lists';

interface StressReport {
  checkedCount: number;
  /** Headwords that no stress list has. Their stress is unverified. */
  unlistedHeadwords: string[];
  wordsWithException: WordEntry[];
  violations: Violation[];
}

function checkStress(
  { stressIndex, stressException }: WordEntry,
  entries: StressEntry[],
): string[] {
  const isContradicted =
    entries.length > 0 && !entries.flatMap(getStressIndexes).includes(stressIndex);
  if (stressException) {
    return checkCondition(isContradicted, 'stressException is not needed');
  }
  return checkCondition(
    !isContradicted,
    `stressIndex ${stressIndex} contradicts ${entries.map(formatStressEntry).join(', ')}`,
  );
}

/** Checks that every listed headword agrees with at least one stress list or has an exception. */
export function verifyStresses(files: CorpusFiles, sourcesDirectory: string): StressReport {
  const entriesByKey = new Map<string, StressEntry[]>();
  for (const entry of readStressEntries(sourcesDirectory)) {
    entriesByKey.set(entry.searchKey, [...(entriesByKey.get(entry.searchKey) ?? []), entry]);
  }
  const getEntries = (word: WordEntry): StressEntry[] =>
    entriesByKey.get(createSearchKey(word.headword)) ?? [];

  const words = files.chapters.flatMap((chapter) => chapter.words);
  const unlistedWords = words.filter((word) => getEntries(word).length === 0);
  const findViolations = createWordRule((word) => checkStress(word, getEntries(word)));
  return {
    checkedCount: words.length - unlistedWords.length,
    unlistedHeadwords: unlistedWords.map((word) => word.headword),
    wordsWithException: words.filter((word) => word.stressException),
    violations: findViolations(files),
  };
}
