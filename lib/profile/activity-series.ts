import { addDays, type LocalDate } from '@/lib/local-date';
import { getAnswerCount } from '@/lib/progress/statistics';
import type { DailyActivity } from '@/lib/progress/types';

const SERIES_DAY_COUNT = 30;
const AXIS_STEP = 10;

/** Returns the date of the first entry in the series that ends `today`. */
export function getSeriesStartDate(today: LocalDate): LocalDate {
  return addDays(today, 1 - SERIES_DAY_COUNT);
}

/** Returns one entry for each of the 30 calendar days that end `today`, oldest first. */
export function createActivitySeries(
  activity: readonly DailyActivity[],
  today: LocalDate,
): DailyActivity[] {
  const startDate = getSeriesStartDate(today);
  return Array.from({ length: SERIES_DAY_COUNT }, (_, dayIndex) => {
    const localDate = addDays(startDate, dayIndex);
    return { localDate, answerCount: getAnswerCount(activity, localDate) };
  });
}

/** Returns the smallest positive multiple of 10 that no `answerCount` in `series` exceeds. */
export function getAxisMaximum(series: readonly DailyActivity[]): number {
  const largestCount = Math.max(1, ...series.map((day) => day.answerCount));
  return Math.ceil(largestCount / AXIS_STEP) * AXIS_STEP;
}
