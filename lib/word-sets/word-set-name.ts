import type { WordSet } from '@/lib/progress/types';
import { normalizeLetters } from '@/lib/text/normalize';

/** In code points, after trimming. */
export const MAX_NAME_LENGTH = 60;

export type NameError = 'empty' | 'tooLong' | 'duplicate';

/** Names that differ only in case, ё, stress marks or spacing have the same key. */
function createNameKey(name: string): string {
  return normalizeLetters(name).trim().replace(/\s+/g, ' ');
}

/** Returns why `name` is invalid, or `null`. `otherWordSets` excludes the set being renamed. */
export function findNameError(name: string, otherWordSets: readonly WordSet[]): NameError | null {
  const codePointCount = [...name.trim()].length;
  if (codePointCount === 0) {
    return 'empty';
  }
  if (codePointCount > MAX_NAME_LENGTH) {
    return 'tooLong';
  }
  const key = createNameKey(name);
  return otherWordSets.some((wordSet) => createNameKey(wordSet.name) === key) ? 'duplicate' : null;
}
