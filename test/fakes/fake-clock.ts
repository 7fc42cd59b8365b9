import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  setNow(now: Date): void;
  advanceDays(dayCount: number): void;
}

/** Creates a clock that stands at local noon on 15 March 2027 until it is moved. */
export function createFakeClock(): FakeClock {
  const now = new Date(2027, 2, 15, 12);
  return {
    getNow: () => new Date(now),
    setNow: (date) => void now.setTime(date.getTime()),
    advanceDays: (dayCount) => void now.setDate(now.getDate() + dayCount),
  };
}
