import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  advanceDays(dayCount: number): void;
}

/** Creates a clock that stands at local noon on 15 March 2027 until it is moved. */
export function createFakeClock(): FakeClock {
  const now = new Date(2027, 2, 15, 12);
  return {
    getNow: () => new Date(now),
    advanceDays: (dayCount) => void now.setDate(now.getDate() + dayCount),
  };
}
