import { getLevel, getLevelProgress } from '@/lib/progress/xp';

test.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [399, 2],
  [400, 3],
  [10_000, 11],
])('%i XP is level %i', (xp, expectedLevel) => {
  expect(getLevel(xp)).toBe(expectedLevel);
});

test('level progress is measured between the two thresholds', () => {
  expect(getLevelProgress(650)).toEqual({ level: 3, nextLevelXp: 900, fraction: 0.5 });
});
