import type { GameType } from '@/lib/corpus/types';
import { getEpochDay, type LocalDate } from '@/lib/local-date';

import type { DailyActivity, GameStats } from './types';

const POINTS_PER_CORRECT_ANSWER = 10;
const MIN_GOOD_ACCURACY = 0.7;
const MIN_FAIR_ACCURACY = 0.4;

export function getScore(correctCount: number): number {
  return correctCount * POINTS_PER_CORRECT_ANSWER;
}

/** Returns the share of correct answers in [0, 1], or `null` if `answerCount` is 0. */
export function getAccuracy(correctCount: number, answerCount: number): number | null {
  return answerCount === 0 ? null : correctCount / answerCount;
}

export function getAccuracyGrade(accuracy: number): 'perfect' | 'good' | 'fair' | 'poor' {
  if (accuracy === 1) {
    return 'perfect';
  }
  if (accuracy >= MIN_GOOD_ACCURACY) {
    return 'good';
  }
  return accuracy >= MIN_FAIR_ACCURACY ? 'fair' : 'poor';
}

/** Formats a `fraction` as a whole percentage, or as a dash if it is `null`. */
export function formatPercent(fraction: number | null): string {
  return fraction === null ? '—' : `${Math.round(fraction * 100)}%`;
}

export function getGameStats(gameStats: readonly GameStats[], gameType: GameType): GameStats {
  const stored = gameStats.find((stats) => stats.gameType === gameType);
  return stored ?? { gameType, answerCount: 0, correctCount: 0, playCount: 0, bestScore: 0 };
}

/** Returns the accuracy over all answers in all games. */
export function getOverallAccuracy(gameStats: readonly GameStats[]): number | null {
  return getAccuracy(
    gameStats.reduce((sum, stats) => sum + stats.correctCount, 0),
    gameStats.reduce((sum, stats) => sum + stats.answerCount, 0),
  );
}

export function getAnswerCount(activity: readonly DailyActivity[], localDate: LocalDate): number {
  return activity.find((day) => day.localDate === localDate)?.answerCount ?? 0;
}

/** Counts consecutive days with an answer that end `today` or, before today's first, yesterday. */
export function getDayStreak(activity: readonly DailyActivity[], today: LocalDate): number {
  const activeDays = new Set(activity.map((day) => getEpochDay(day.localDate)));
  const currentDay = getEpochDay(today);
  const lastDay = activeDays.has(currentDay) ? currentDay : currentDay - 1;
  let dayCount = 0;
  while (activeDays.has(lastDay - dayCount)) {
    dayCount += 1;
  }
  return dayCount;
}
