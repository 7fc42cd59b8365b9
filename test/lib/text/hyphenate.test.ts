import { hyphenateWord } from '@/lib/text/hyphenate';

test.each([
  ['after a vowel', 'реквизировать', 'реквизи-\nровать'],
  ['between two consonants', 'обобществлять', 'обоб-\nществлять'],
  ['before a consonant with л or р', 'многометражный', 'многоме-\nтражный'],
  ['after a soft sign', 'сельсовет', 'сель-\nсовет'],
  ['after a stress mark', 'ангажи\u0301ровать', 'ангажи\u0301-\nровать'],
])('a word breaks %s', (_position, word, expected) => {
  expect(hyphenateWord(word)).toBe(expected);
});

test('a monosyllable is unchanged', () => {
  expect(hyphenateWord('волхв')).toBe('волхв');
});
