import { createSearchKey } from '@/lib/text/normalize';

import type { WordEntry } from '../schemas';
import { checkUnique, createCorpusRule, type Rule } from './rule';

/** Creates a rule that reports both words of each pair whose values have the same search key. */
function createUniqueFieldRule(fieldName: string, getValue: (word: WordEntry) => string): Rule {
  return ({ chapters }) => {
    const entries = chapters.flatMap(({ filePath, words }) =>
      words.map((word) => ({ filePath, word, key: createSearchKey(getValue(word)) })),
    );
    return entries.flatMap(({ filePath, word, key }) =>
      entries
        .filter((other) => other.key === key && other.word !== word)
        .map((other) => ({
          filePath,
          entryName: word.headword,
          message: `${fieldName} "${key}" is also used by ${other.word.headword} in ${other.filePath}`,
        })),
    );
  };
}

/** Rules for values that occur once in the whole corpus. */
export const UNIQUENESS_RULES = {
  'word ids are unique': createUniqueFieldRule('id', (word) => word.id),
  'headwords are unique': createUniqueFieldRule('headword', (word) => word.headword),
  'Russian meanings are unique': createUniqueFieldRule('meaning.ru', (word) => word.meaning.ru),
  'English meanings are unique': createUniqueFieldRule('meaning.en', (word) => word.meaning.en),
  'chapter ids are unique': createCorpusRule(({ chapters }) =>
    checkUnique(
      'chapter id',
      chapters.map((chapter) => chapter.id),
    ),
  ),
};
