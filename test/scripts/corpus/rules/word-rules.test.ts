import { WORD_RULES } from '@/scripts/corpus/rules/word-rules';
import type { WordEntry } from '@/scripts/corpus/schemas';
import { formatViolation } from '@/scripts/corpus/violation';

import { createExample, createFilesWithWords } from '../fixtures/corpus-entries';
import { runRule, type RejectionCase, type RuleName } from '../fixtures/run-rule';

const createText = (ru: string) => ({ ru, en: 'Text' });

const REJECTION_CASES: RejectionCase<Partial<WordEntry>>[] = [
  ['a headword is one lower-case word of 3 to 14 letters', { headword: 'Шелом' }, 'lower-case'],
  ['a word id is the transliterated headword', { id: 'helmet' }, 'expected shelom'],
  ['the stress is on a vowel', { stressIndex: 9 }, 'stressIndex 9'],
  ['a historical spelling differs from the headword', { historicalSpelling: 'шелом' }, 'equals'],
  ['a modern relative is one word in modern letters', { modernRelative: 'шлем, каска' }, 'каска'],
  ['a meaning has at most 40 characters', { meaning: createText('А'.repeat(41)) }, 'is 41'],
  ['a meaning has no word over 15 letters', { meaning: createText('А'.repeat(16)) }, 'is 16'],
  ['a meaning is capitalised', { meaning: createText('каска') }, 'lower case'],
  ['a meaning has no final full stop', { meaning: createText('Каска.') }, 'full stop'],
  [
    'a meaning does not repeat the stem of the headword',
    { meaning: createText('Вид шелома') },
    '"шелома"',
  ],
  [
    'description, origin and context have at most 3 sentences each',
    { origin: createText('Раз. Два! Три? Четыре.') },
    'origin sentence count is 4',
  ],
  [
    'the first sentence of a context has at most 140 characters',
    { context: createText(`${'а'.repeat(140)}. Второе.`) },
    'is 141',
  ],
  [
    'a context has no abbreviation or initial with a full stop',
    { context: createText('В XII в. Игорь воевал.') },
    '"в."',
  ],
  [
    'a context has no abbreviation or initial with a full stop',
    { context: createText('Так писал А. Пушкин.') },
    '"А. П"',
  ],
  ['the examples of a word differ', { examples: [createExample(), createExample()] }, 'repeated'],
  ['every icon exists', { icon: 'no-such-icon' }, '"no-such-icon"'],
  ['no word mixes Latin and Cyrillic letters', { origin: createText('Шел\u006fм.') }, 'ru: origin'],
  ['no text has a stress mark', { origin: createText('Шело\u0301м.') }, 'ru: origin'],
  [
    'quotation marks and apostrophes suit the language',
    { origin: createText('От "шлем".') },
    'ru: origin',
  ],
  [
    'quotation marks and apostrophes suit the language',
    { origin: { ru: 'Текст.', en: "A warrior's word." } },
    'en: origin',
  ],
  [
    'every character is in the fonts that draw it',
    { origin: createText('От 盔.') },
    '"盔", which Noto Serif lacks',
  ],
  [
    'every character is in the fonts that draw it',
    { meaning: createText('Буква ꙗ') },
    '"ꙗ", which Fira Sans lacks',
  ],
];

const ACCEPTANCE_CASES: [RuleName, Partial<WordEntry>][] = [
  ['a word id is the transliterated headword', { id: 'shelom-2' }],
  ['the stress is on a vowel', { headword: 'вѣди', stressIndex: 1 }],
  ['a meaning has at most 40 characters', { meaning: createText('А'.repeat(40)) }],
  [
    'a meaning does not repeat the stem of the headword',
    { headword: 'око', meaning: createText('Окно души') },
  ],
  [
    'a context has no abbreviation or initial with a full stop',
    { context: { ru: 'Так велел Пётр I. Указ забыли.', en: 'So said Peter I. Nobody listened.' } },
  ],
  ['no word mixes Latin and Cyrillic letters', { origin: createText('Из *šelmъ.') }],
  ['no text has a stress mark', { origin: createText('От французского négligé.') }],
  ['every character is in the fonts that draw it', { historicalSpelling: 'ꙗзыкъ' }],
];

test.each(REJECTION_CASES)('"%s" rejects %j', (ruleName, word, expectedMessage) => {
  expect(runRule(ruleName, createFilesWithWords(word))).toContain(expectedMessage);
});

test.each(ACCEPTANCE_CASES)('"%s" accepts %j', (ruleName, word) => {
  expect(runRule(ruleName, createFilesWithWords(word))).toBe('');
});

test('a violation names the file and the word', () => {
  const violations = WORD_RULES['the stress is on a vowel'](
    createFilesWithWords({ stressIndex: 0 }),
  );

  expect(violations.map(formatViolation)).toEqual([
    'kievan-rus/01-steppe.json: шелом: stressIndex 0 is not the index of a vowel',
  ]);
});
