import type { CorpusFiles } from '@/scripts/corpus/read-corpus-files';

import {
  createExample,
  createFilesWithChapters,
  createFilesWithWords,
  createWord,
} from '../fixtures/corpus-entries';
import { runRule, type RejectionCase } from '../fixtures/run-rule';

const ONE_WORD_FILES = createFilesWithWords({});
const HISTORICAL_CHAPTER = { words: [createWord({ headword: 'вѣди' })] };
const TWO_EXAMPLE_WORD = { examples: [createExample(), createExample()] };

const REJECTION_CASES: RejectionCase<CorpusFiles>[] = [
  [
    'every file matches its schema',
    { ...ONE_WORD_FILES, schemaViolations: [{ message: 'Invalid input' }] },
    'Invalid input',
  ],
  ['the 5 eras are listed in chronological order', ONE_WORD_FILES, 'era list is 2:kievan-rus,'],
  ['the corpus has 40 chapters', ONE_WORD_FILES, 'is 1, expected 40'],
  ['the corpus has 400 words', ONE_WORD_FILES, 'is 1, expected 400'],
  ['every source is cited', createFilesWithWords({ examples: [] }), 'not cited'],
  [
    'the chapters of an era are numbered consecutively from 1',
    createFilesWithChapters({ order: 1 }, { order: 3 }),
    'is 3, expected 2',
  ],
  [
    'the years in the subtitles of an era do not decrease',
    createFilesWithChapters({}, { subtitle: { ru: 'Киев, 996 год', en: 'Kiev, 996' } }),
    'is 996, expected at least 1185',
  ],
  [
    'an era has at least 10 words at each difficulty',
    createFilesWithWords(...Array(9).fill({ difficulty: 3 })),
    'difficulty 3 is 9',
  ],
  [
    'at least 85 percent of the words of an era have two examples',
    createFilesWithWords(...Array(8).fill(TWO_EXAMPLE_WORD), {}, {}),
    'is 8, expected at least 9',
  ],
  ['an era uses every available game type', ONE_WORD_FILES, 'gameType timeline'],
  [
    'only one chapter has headwords with historical letters',
    createFilesWithChapters(HISTORICAL_CHAPTER, HISTORICAL_CHAPTER),
    '01-steppe.json',
  ],
  ['the headwords include ѣ, і and ѳ', createFilesWithChapters(HISTORICAL_CHAPTER), 'letter ѳ'],
  [
    'word ids are unique',
    createFilesWithWords({}, { headword: 'вече' }),
    'id "shelom" is also used by вече',
  ],
  [
    'headwords are unique',
    createFilesWithWords({ headword: 'вече' }, { headword: 'вѣче' }),
    'headword "вече"',
  ],
  [
    'Russian meanings are unique',
    createFilesWithWords(
      { meaning: { ru: 'Чёлн', en: 'A boat' } },
      { meaning: { ru: 'Челн', en: 'A canoe' } },
    ),
    '"челн"',
  ],
  [
    'English meanings are unique',
    createFilesWithWords(
      { meaning: { ru: 'Чёлн', en: 'A boat' } },
      { meaning: { ru: 'Лодка', en: 'A boat' } },
    ),
    '"a boat"',
  ],
  ['chapter ids are unique', createFilesWithChapters({}, { eraId: 'imperial' }), '"steppe"'],
];

test.each(REJECTION_CASES)('"%s" rejects a violation', (ruleName, files, expectedMessage) => {
  expect(runRule(ruleName, files)).toContain(expectedMessage);
});
