import { formatPercent, getDayStreak, getOverallAccuracy } from '@/lib/progress/statistics';

test('accuracy without attempts is shown as a dash', () => {
  expect(formatPercent(getOverallAccuracy([]))).toBe('—');
});

test('overall accuracy weights each answer equally, not each game', () => {
  const gameStats = [
    { answerCount: 9, correctCount: 9 },
    { answerCount: 1, correctCount: 0 },
  ];

  expect(formatPercent(getOverallAccuracy(gameStats))).toBe('90%');
});

test.each([
  ['includes today', ['2027-02-28', '2027-03-01', '2027-03-02'], 3],
  ['is kept until today ends', ['2027-02-28', '2027-03-01'], 2],
  ['starts after a missed day', ['2027-02-28', '2027-03-02'], 1],
  ['is 0 after a whole day without answers', ['2027-02-28'], 0],
])('the day streak %s', (_name, dates, expected) => {
  const activity = dates.map((localDate) => ({ localDate, answerCount: 1 }));

  expect(getDayStreak(activity, '2027-03-02')).toBe(expected);
});
