import type { SelectionContext } from '@/lib/games/word-selection';
import { createEmptyProgress, indexRows } from '@/lib/progress/apply-change';
import { createProfile } from '@/lib/progress/profile-rules';
import type { Progress, WordProgress } from '@/lib/progress/types';
import { createWordProgress } from '@/lib/progress/word-rules';
import { createSeededRandom } from '@/lib/random';

import { corpus } from './shipped-corpus';

export const NOW = new Date(2027, 2, 15, 12);
export const TODAY = '2027-03-15';

/** Creates first-launch progress plus one row for each entry of `words`, keyed by word id. */
export function createProgress(words: Record<string, Partial<WordProgress>> = {}): Progress {
  const rows = Object.entries(words).map(([wordId, fields]) => ({
    ...createWordProgress(wordId, NOW),
    ...fields,
  }));
  return { ...createEmptyProgress(createProfile(NOW)), words: indexRows(rows, 'wordId') };
}

/** Creates the argument of `planSession` for a new user on a phone, with the shipped corpus. */
export function createSelectionContext({
  seed = 1,
  ...overrides
}: Partial<SelectionContext> & { seed?: number } = {}): SelectionContext {
  return {
    corpus,
    progress: createProgress(),
    isTablet: false,
    today: TODAY,
    random: createSeededRandom(seed),
    ...overrides,
  };
}
