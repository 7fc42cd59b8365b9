import { findNameError } from '@/lib/word-sets/word-set-name';
import { createTestWordSet } from '@/test/support/word-sets';

const otherWordSets = [createTestWordSet(0, { name: 'Весёлый урок' })];

test.each(['', '   ', '\t\n'])('rejects the blank name %j', (name) => {
  expect(findNameError(name, [])).toBe('empty');
});

test('rejects a name of only invisible characters', () => {
  expect(findNameError('\u200b \u00ad\u200e', [])).toBe('empty');
});

test('accepts 60 code points that take 120 UTF-16 units', () => {
  expect(findNameError('📜'.repeat(60), [])).toBeNull();
});

test('rejects 61 code points', () => {
  expect(findNameError('я'.repeat(61), [])).toBe('tooLong');
});

test('does not count outer spaces towards the length', () => {
  expect(findNameError(` ${'я'.repeat(60)} `, [])).toBeNull();
});

test.each([
  ['case', 'ВЕСЁЛЫЙ УРОК'],
  ['ё', 'Веселый урок'],
  ['repeated spaces', 'Весёлый   урок'],
  ['a zero-width space', 'Весёлый урок\u200b'],
  ['outer spaces', ' Весёлый урок '],
])('rejects a name that differs from another only in %s', (_difference, name) => {
  expect(findNameError(name, otherWordSets)).toBe('duplicate');
});

test('distinguishes й from и', () => {
  expect(findNameError('Весёлыи урок', otherWordSets)).toBeNull();
});
