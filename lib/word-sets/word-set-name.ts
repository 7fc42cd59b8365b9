import type { WordSet } from '@/lib/progress/types';
import { normalizeLetters, removeInvisibleCharacters } from '@/lib/text/normalize';

/** In code points, after trimming. */
export const MAX_NAME_LENGTH = 60;

export type NameError = 'empty' | 'tooLong' | 'duplicate';

/** The key ignores case, ё, stress marks, spacing and invisible characters. */
function createNameKey(name: string): string {
  return normalizeLetters(removeInvisibleCharacters(name)).trim().replace(/\s+/g, ' ');
}

/** Returns why `name` is invalid, or `null`. `otherWordSets` excludes the set being renamed. */
export function findNameError(name: string, otherWordSets: readonly WordSet[]): NameError | null {
  const key = createNameKey(name);
  if (key === '') {
    return 'empty';
  }
  if ([...name.trim()].length > MAX_NAME_LENGTH) {
    return 'tooLong';
  }
  return otherWordSets.some((wordSet) => createNameKey(wordSet.name) === key) ? 'duplicate' : null;
}
