import type { Word } from '@/lib/corpus/types';
import { getEpochDay, type LocalDate } from '@/lib/local-date';
import type { Progress, WordProgress } from '@/lib/progress/types';
import { type RandomSource, shuffleItems } from '@/lib/random';

const PRIORITY_TIERS = { due: 0, collected: 1, new: 2, scheduled: 3 } as const;

interface Priority {
  tier: number;
  /** Orders the words of one tier, lowest first. */
  rank: number;
}

export function isWordDue(word: WordProgress | undefined, today: LocalDate): boolean {
  return word?.review !== undefined && word.review.dueDate <= today;
}

function getPriority(word: Word, stored: WordProgress | undefined, today: LocalDate): Priority {
  if (stored?.review) {
    return {
      tier: isWordDue(stored, today) ? PRIORITY_TIERS.due : PRIORITY_TIERS.scheduled,
      rank: getEpochDay(stored.review.dueDate),
    };
  }
  return stored?.collected
    ? { tier: PRIORITY_TIERS.collected, rank: 0 }
    : { tier: PRIORITY_TIERS.new, rank: word.difficulty };
}

/**
 * Orders `words` for practice: due, then collected but never practised, then new (easier first),
 * then those due soonest. Ties are in random order.
 */
export function sortByPriority(
  words: readonly Word[],
  wordProgress: Progress['words'],
  today: LocalDate,
  random: RandomSource,
): Word[] {
  return shuffleItems(words, random)
    .map((word) => ({ word, priority: getPriority(word, wordProgress[word.id], today) }))
    .sort((a, b) => a.priority.tier - b.priority.tier || a.priority.rank - b.priority.rank)
    .map(({ word }) => word);
}
