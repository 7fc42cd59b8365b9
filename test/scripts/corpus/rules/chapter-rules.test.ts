import type { ChapterFile } from '@/scripts/corpus/schemas';

import { createFilesWithChapters, createWord } from '../fixtures/corpus-entries';
import { runRule, type RejectionCase } from '../fixtures/run-rule';

const HELMET_WORD = createWord({ synonymGroup: 'helmet' });

const CHAPTER_CASES: RejectionCase<Partial<ChapterFile>>[] = [
  ['a chapter file is named after its era, order and id', { order: 2 }, '02-steppe.json'],
  ['a chapter has 10 words', { words: Array(9).fill(createWord()) }, 'is 9'],
  [
    'a chapter title has at most 26 characters',
    { title: { ru: 'А', en: 'A'.repeat(27) } },
    'is 27',
  ],
  [
    'a chapter subtitle has at most 44 characters',
    { subtitle: { ru: 'А', en: 'A'.repeat(45) } },
    'is 45',
  ],
  [
    'a chapter has at most one word of each synonym group',
    { words: [HELMET_WORD, HELMET_WORD] },
    '"helmet"',
  ],
  [
    'the words of a chapter have different icons',
    { words: [createWord(), createWord()] },
    '"light-helm"',
  ],
  ['every icon exists', { icon: 'no-such-icon' }, '"no-such-icon"'],
  [
    'every character is in the fonts that draw it',
    { contextText: { ru: 'Ẁ', en: 'A' } },
    'Ponomar lacks',
  ],
];

const ENGLISH_CONTEXT_TEXT_CASES: RejectionCase<string>[] = [
  ['a scene has 3 or 4 paragraphs', 'One.\n\nTwo.\n\nFacts.', 'en: scene paragraph count is 2'],
  ['a scene has 150 to 250 words', `${'word '.repeat(148)}[[shelom|shelom]].\n\nFacts.`, 'is 149'],
  ['a history paragraph has 40 to 90 words', `Scene.\n\n${'word '.repeat(91)}`, 'is 91'],
  ['a scene starts with a capital letter', '[[shelom|Shelom]] on.', 'en: contextText'],
  [
    'a scene links every chapter word once in both languages',
    'Scene.\n\nFacts on [[shelom|shelom]].',
    'en: scene link count of шелом is 0',
  ],
  ['a context text links only the words of its chapter', 'A [[veche|veche]].', '"veche"'],
  ['a context text has no malformed link or single line break', 'A [[shelom]].', '[[shelom]]'],
  [
    'an English link shows the transliterated headword',
    'A [[shelom|helmet]].\n\nFacts.',
    'is helmet, expected shelom',
  ],
];

test.each(CHAPTER_CASES)('"%s" rejects a violation', (ruleName, chapter, expectedMessage) => {
  expect(runRule(ruleName, createFilesWithChapters(chapter))).toContain(expectedMessage);
});

test.each(ENGLISH_CONTEXT_TEXT_CASES)(
  '"%s" rejects a violation',
  (ruleName, en, expectedMessage) => {
    const files = createFilesWithChapters({ contextText: { ru: 'Текст.', en } });

    expect(runRule(ruleName, files)).toContain(expectedMessage);
  },
);
