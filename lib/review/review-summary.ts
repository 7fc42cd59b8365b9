import type { Word } from '@/lib/corpus/types';
import { countDaysBetween, type LocalDate } from '@/lib/local-date';
import type { Progress } from '@/lib/progress/types';

import { isWordDue } from './word-priority';

export type ReviewSummary =
  | { status: 'due'; wordCount: number }
  /** `wordCount` words become due in `dayCount` days, and none earlier. */
  | { status: 'scheduled'; wordCount: number; dayCount: number }
  /** No word has a review state. */
  | { status: 'empty' };

/** Considers only `words`, because `wordProgress` also keeps the rows of retired words. */
export function summarizeReviews(
  words: readonly Word[],
  wordProgress: Progress['words'],
  today: LocalDate,
): ReviewSummary {
  const countDueWords = (date: LocalDate): number =>
    words.filter(({ id }) => isWordDue(wordProgress[id], date)).length;

  const [firstDueDate] = words.flatMap(({ id }) => wordProgress[id]?.review?.dueDate ?? []).sort();
  if (firstDueDate === undefined) {
    return { status: 'empty' };
  }
  const dayCount = countDaysBetween(today, firstDueDate);
  return dayCount > 0
    ? { status: 'scheduled', wordCount: countDueWords(firstDueDate), dayCount }
    : { status: 'due', wordCount: countDueWords(today) };
}
