import type { Word } from '@/lib/corpus/types';
import { searchWords } from '@/lib/search/search-words';
import { addStressMark } from '@/lib/text/stress';
import { corpus } from '@/test/support/shipped-corpus';

function createWord(headword: string, fields: Partial<Word> = {}): Word {
  return {
    ...corpus.words[0],
    headword,
    historicalSpelling: undefined,
    modernRelative: undefined,
    meaning: { ru: '', en: '' },
    ...fields,
  };
}

function findHeadwords(words: Word[], query: string) {
  return searchWords(words, query).map((word) => word.headword);
}

const WORDS = [
  createWord('вече', {
    historicalSpelling: 'вѣче',
    modernRelative: 'совет',
    meaning: { ru: 'Собрание горожан', en: 'A town’s assembly' },
  }),
  createWord('тиун'),
  createWord('шелом', { historicalSpelling: 'шоломъ' }),
  createWord('гумёнце'),
  createWord('вой'),
];

test.each([
  ['upper case', 'ВЕЧЕ', 'вече'],
  ['outer spaces and a stress mark', ' ве\u0301че ', 'вече'],
  ['a historical letter', 'вѣче', 'вече'],
  ['a transliteration', 'Veche', 'вече'],
  ['a historical spelling', 'шоломъ', 'шелом'],
  ['a final hard sign', 'тиунъ', 'тиун'],
  ['е for ё', 'гуменце', 'гумёнце'],
  ['"yo" for ё', 'gumyontse', 'гумёнце'],
  ['"e" for ё', 'gumentse', 'гумёнце'],
  ['a Latin homoglyph', 'в\u0065че', 'вече'],
  ['upper-case Latin homoglyphs', '\u0042\u0045Ч\u0045', 'вече'],
  ['a Latin accented vowel', 'шел\u00f3м', 'шелом'],
  ['a Latin e with diaeresis', 'гум\u00ebнце', 'гумёнце'],
  ['a Latin i for the historical letter', 'т\u0069унъ', 'тиун'],
  ['a pasted soft hyphen', 'ве\u00adче', 'вече'],
  ['a modern relative', 'совет', 'вече'],
  ['part of the Russian meaning', 'горож', 'вече'],
  ['part of the English meaning', 'assembly', 'вече'],
  ['a straight apostrophe', "town's", 'вече'],
  ['terms in another order', 'горожан   собрание', 'вече'],
])('a query with %s finds the word', (_description, query, expected) => {
  expect(findHeadwords(WORDS, query)).toEqual([expected]);
});

test('й does not match и', () => {
  expect(findHeadwords(WORDS, 'вои')).toEqual([]);
});

test.each(['%', '_', '.*', '(', '\\', '"', "'); DROP TABLE"])('%s is plain text', (query) => {
  expect(searchWords(WORDS, query)).toEqual([]);
});

test('a blank query returns the input array', () => {
  expect(searchWords(WORDS, '  ')).toBe(WORDS);
});

test('matches are ordered from an exact headword to a substring of a meaning', () => {
  const expected = [
    createWord('меч'),
    createWord('мечник'),
    createWord('харалуг', { meaning: { ru: 'Булат, меч', en: '' } }),
    createWord('грёза', { meaning: { ru: 'Мечта', en: '' } }),
    createWord('подмечать'),
    createWord('зреть', { meaning: { ru: 'Замечать', en: '' } }),
  ];

  expect(searchWords([...expected].reverse(), 'меч')).toEqual(expected);
});

test('every shipped word is the first match for its displayed headword', () => {
  const outrankedWords = corpus.words.filter(
    (word) => searchWords(corpus.words, addStressMark(word.headword, word.stressIndex))[0] !== word,
  );

  expect(outrankedWords).toEqual([]);
});
