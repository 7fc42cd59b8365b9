/** A calendar date without a time zone, formatted as `YYYY-MM-DD`. Sorts chronologically. */
export type LocalDate = string;

const MS_PER_DAY = 86_400_000;

/** Returns UTC midnight of `localDate`. UTC has no daylight saving, so all days are equally long. */
export function convertToUtcMidnight(localDate: LocalDate): Date {
  return new Date(`${localDate}T00:00:00Z`);
}

/** Returns the calendar date of `instant` in UTC. */
export function getUtcDate(instant: Date): LocalDate {
  return instant.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): LocalDate {
  return getUtcDate(
    new Date(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate())),
  );
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(new Date(convertToUtcMidnight(localDate).getTime() + dayCount * MS_PER_DAY));
}

/** Returns the number of days from 1 January 1970 to `localDate`. */
export function getEpochDay(localDate: LocalDate): number {
  return Date.parse(localDate) / MS_PER_DAY;
}

/** Returns the number of days from `start` to `end`; negative if `end` is earlier. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return getEpochDay(end) - getEpochDay(start);
}
