import { type Card, createEmptyCard, fsrs, Rating, State } from 'ts-fsrs';

import type { GameType } from '@/lib/corpus/types';
import { convertToUtcMidnight, getUtcDate, type LocalDate } from '@/lib/local-date';

/** The FSRS memory state of one word. Dates are local, so a word is due from the start of a day. */
export interface ReviewState {
  stability: number;
  difficulty: number;
  lastReviewDate: LocalDate;
  dueDate: LocalDate;
}

const scheduler = fsrs({ enable_short_term: false });

/** Word search and timeline can be answered without knowing what the word means. */
export function isMeaningTested(gameType: GameType): boolean {
  return gameType !== 'wordsearch' && gameType !== 'timeline';
}

function createCard(review: ReviewState): Card {
  return {
    ...createEmptyCard<Card>(convertToUtcMidnight(review.dueDate)),
    state: State.Review,
    stability: review.stability,
    difficulty: review.difficulty,
    last_review: convertToUtcMidnight(review.lastReviewDate),
  };
}

/** Returns the review state after an answer given `today`. `review` is absent for a new word. */
export function scheduleReview(
  review: ReviewState | undefined,
  isCorrect: boolean,
  today: LocalDate,
): ReviewState {
  // The local date moves backwards after westward travel, and FSRS rejects a negative interval.
  const reviewDate = review && review.lastReviewDate > today ? review.lastReviewDate : today;
  const reviewTime = convertToUtcMidnight(reviewDate);
  const { card } = scheduler.next(
    review ? createCard(review) : createEmptyCard(reviewTime),
    reviewTime,
    isCorrect ? Rating.Good : Rating.Again,
  );
  return {
    stability: card.stability,
    difficulty: card.difficulty,
    lastReviewDate: reviewDate,
    dueDate: getUtcDate(card.due),
  };
}
