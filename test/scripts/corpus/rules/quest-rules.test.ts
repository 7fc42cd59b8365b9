import type { ChapterFile } from '@/scripts/corpus/schemas';

import { createFilesWithChapters, createQuest, createWord } from '../fixtures/corpus-entries';
import { runRule, type RejectionCase } from '../fixtures/run-rule';

function createWordSearchChapter(headwords: string[]): Partial<ChapterFile> {
  return {
    quests: [createQuest('wordsearch', headwords)],
    words: headwords.map((headword) => createWord({ id: headword, headword })),
  };
}

const REJECTION_CASES: RejectionCase<Partial<ChapterFile>>[] = [
  ['a chapter has 2 to 4 quests', { quests: Array(5).fill(createQuest('quiz')) }, 'is 5'],
  ['the first chapter has 3 quests', { eraId: 'early-rus', quests: [] }, 'is 0, expected 3'],
  ['a quest id is the chapter id and the quest number', { id: 'market' }, 'expected market-1'],
  [
    'a chapter uses no game type twice',
    { quests: [createQuest('quiz'), createQuest('quiz')] },
    '"quiz"',
  ],
  [
    'recognition games come before spelling games',
    { quests: [createQuest('anagram'), createQuest('quiz')] },
    'anagram comes before',
  ],
  [
    'the quests of a chapter test the meaning of every word',
    { quests: [createQuest('wordsearch'), createQuest('timeline')] },
    'шелом',
  ],
  [
    'a quest names only the words of its chapter',
    { quests: [createQuest('quiz', ['veche'])] },
    '"veche"',
  ],
  [
    'a quest names no word twice',
    { quests: [createQuest('quiz', ['shelom', 'shelom'])] },
    '"shelom"',
  ],
  [
    'a quest has a word count that its game accepts',
    { quests: [createQuest('connect', Array(6).fill('shelom'))] },
    'is 6, expected one of 5, 10',
  ],
  ['a word search has no word over 8 letters', createWordSearchChapter(['городовой']), 'is 9'],
  [
    'a word search has at most 38 letters in all',
    createWordSearchChapter(Array(5).fill('посадник')),
    'is 40',
  ],
  ['a word search has no historical letter', createWordSearchChapter(['вѣди']), 'вѣди'],
  ['a timeline has only eligible words', { quests: [createQuest('timeline')] }, 'шелом'],
  [
    'the first era has no timeline quest',
    { eraId: 'early-rus', quests: [createQuest('timeline')] },
    'not available in early-rus',
  ],
];

test.each(REJECTION_CASES)('"%s" rejects a violation', (ruleName, chapter, expectedMessage) => {
  expect(runRule(ruleName, createFilesWithChapters(chapter))).toContain(expectedMessage);
});
