/**
 * @jest-environment ./test/setup/time-zone-environment.js
 * @jest-environment-options {"timeZone": "America/New_York"}
 */
import { getLocalDate } from '@/lib/local-date';
import { createActivitySeries, getAxisMaximum } from '@/lib/profile/activity-series';

function listDates(month, firstDay, lastDay) {
  return Array.from(
    { length: lastDay - firstDay + 1 },
    (_, index) => `${month}-${String(firstDay + index).padStart(2, '0')}`,
  );
}

function getSeriesDates(localTime) {
  return createActivitySeries([], getLocalDate(new Date(localTime))).map((day) => day.localDate);
}

test('the series crosses the end of a leap February', () => {
  expect(getSeriesDates('2028-03-05T12:00')).toEqual([
    ...listDates('2028-02', 5, 29),
    ...listDates('2028-03', 1, 5),
  ]);
});

test('the series crosses the end of a year', () => {
  expect(getSeriesDates('2027-01-09T12:00')).toEqual([
    ...listDates('2026-12', 11, 31),
    ...listDates('2027-01', 1, 9),
  ]);
});

describe('daylight saving', () => {
  test.each([
    ['2027-03-14', -60],
    ['2027-11-07', 60],
  ])('on %s the UTC offset of this environment changes by %i minutes', (date, minuteCount) => {
    const getOffset = (time) => new Date(`${date}T${time}`).getTimezoneOffset();

    expect(getOffset('12:00') - getOffset('00:00')).toBe(minuteCount);
  });

  test('the 23-hour day is not skipped just after midnight', () => {
    expect(getSeriesDates('2027-03-15T00:30')).toEqual([
      ...listDates('2027-02', 14, 28),
      ...listDates('2027-03', 1, 15),
    ]);
  });

  test('the 25-hour day is not repeated just before midnight', () => {
    expect(getSeriesDates('2027-11-08T23:30')).toEqual([
      ...listDates('2027-10', 10, 31),
      ...listDates('2027-11', 1, 8),
    ]);
  });
});

test('each day has its stored count, or zero', () => {
  const activity = [
    { localDate: '2027-03-01', answerCount: 4 },
    { localDate: '2027-02-27', answerCount: 9 },
  ];

  const series = createActivitySeries(activity, '2027-03-01');

  expect(series.slice(-3).map((day) => day.answerCount)).toEqual([9, 0, 4]);
});

test('days outside the 30-day range are omitted', () => {
  const activity = [
    { localDate: '2027-03-01', answerCount: 4 },
    { localDate: '2027-04-01', answerCount: 9 },
  ];

  const series = createActivitySeries(activity, '2027-03-31');

  expect(series.filter((day) => day.answerCount > 0)).toEqual([]);
});

test.each([
  [0, 10],
  [10, 10],
  [11, 20],
  [234, 240],
])('a largest count of %i gives an axis maximum of %i', (answerCount, expected) => {
  expect(getAxisMaximum([{ localDate: '2027-03-01', answerCount }])).toBe(expected);
});
