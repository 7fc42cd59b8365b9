import type { WordSet } from '@/lib/progress/types';

import { NOW } from './selection-context';
import { corpus } from './shipped-corpus';

/** Creates a set of the first `wordCount` words of the corpus. */
export function createTestWordSet(wordCount = 0, fields: Partial<WordSet> = {}): WordSet {
  const wordIds = corpus.words.slice(0, wordCount).map(({ id }) => id);
  return { id: 'set-1', name: 'Class 6', wordIds, createdAt: NOW.toISOString(), ...fields };
}
