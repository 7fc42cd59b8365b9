import { addStressMark } from '@/lib/text/stress';

test.each([
  ['follows the stressed vowel', 'шелом', 3, 'шело\u0301м'],
  ['is omitted from a monosyllable', 'тул', 1, 'тул'],
  ['is omitted from ё', 'ёмкий', 0, 'ёмкий'],
  ['counts a historical vowel as a syllable', 'сѵнод', 3, 'сѵно\u0301д'],
])('the stress mark %s', (_name, headword, stressIndex, expected) => {
  expect(addStressMark(headword, stressIndex)).toBe(expected);
});
