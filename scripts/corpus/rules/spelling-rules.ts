import type { WordEntry } from '../schemas';
import { checkCondition, createCorpusRule } from './rule';

/** ѵ is allowed but not required, because few words had it. */
const REQUIRED_HISTORICAL_LETTERS = ['ѣ', 'і', 'ѳ'];

/** Reports whether the headword has a letter that was dropped from the alphabet in 1918. */
export function hasHistoricalLetter({ headword }: WordEntry): boolean {
  return /[ѣіѳѵ]/.test(headword);
}

/** Rules for the chapter on the old alphabet. */
export const SPELLING_RULES = {
  'only one chapter has headwords with historical letters': createCorpusRule(({ chapters }) => {
    const filePaths = chapters
      .filter(({ words }) => words.some(hasHistoricalLetter))
      .map(({ filePath }) => filePath);
    return checkCondition(
      filePaths.length <= 1,
      `headwords have historical letters in ${filePaths.join(', ')}`,
    );
  }),

  'the headwords include ѣ, і and ѳ': createCorpusRule(({ chapters }) => {
    const words = chapters.flatMap((chapter) => chapter.words);
    return REQUIRED_HISTORICAL_LETTERS.filter(
      (letter) => !words.some(({ headword }) => headword.includes(letter)),
    ).map((letter) => `no headword has the letter ${letter}`);
  }),
};
