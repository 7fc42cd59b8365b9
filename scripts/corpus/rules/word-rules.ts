import { createSearchKey } from '@/lib/text/normalize';
import { getFirstSentence } from '@/lib/text/sentences';
import { isVowel } from '@/lib/text/stress';
import { transliterateWord } from '@/lib/text/transliterate';

import { splitTokens } from '../tokenize';
import { checkCondition, checkEqual, checkLanguages, checkRange, createWordRule } from './rule';

const PROSE_FIELDS = ['description', 'origin', 'context'] as const;
const INFLECTIONAL_ENDING = /([аеия]т[ьи](ся)?|[иоы]й|[аеиоыяьй])$/;
/** A shorter stem is a prefix of too many unrelated words. */
const MIN_STEM_LENGTH = 4;
const ABBREVIATION = /(?<![\p{L}’])(вв?|гг?|др|св|ст|ок|St|Mrs?|Dr|c)\.|\p{L}\. ?\p{Ll}/u;
/** I, V and X are excluded because a regnal number can end a sentence. */
const INITIAL = /(?<!\p{L})(?![IVX])\p{Lu}\. ?\p{Lu}/u;

function countSentences(text: string): number {
  if (text === '') return 0;
  return 1 + countSentences(text.slice(getFirstSentence(text).length).trim());
}

function hasHeadwordStem(token: string, headword: string): boolean {
  const headwordKey = createSearchKey(headword);
  const stem = headwordKey.replace(INFLECTIONAL_ENDING, '');
  return stem.length >= MIN_STEM_LENGTH ? token.startsWith(stem) : token === headwordKey;
}

/** Rules for the fields of one word. */
export const WORD_RULES = {
  'a headword is one lower-case word of 3 to 14 letters': createWordRule(({ headword }) =>
    checkCondition(
      /^[а-яёѣіѳѵ]{3,14}$/.test(headword),
      'headword is not 3 to 14 lower-case Cyrillic letters',
    ),
  ),

  'a word id is the transliterated headword': createWordRule(({ id, headword }) =>
    checkEqual('id', id.replace(/-\d$/, ''), transliterateWord(headword)),
  ),

  'the stress is on a vowel': createWordRule(({ headword, stressIndex }) =>
    checkCondition(
      isVowel(headword.charAt(stressIndex)),
      `stressIndex ${stressIndex} is not the index of a vowel`,
    ),
  ),

  'a historical spelling differs from the headword': createWordRule((word) =>
    checkCondition(word.historicalSpelling !== word.headword, 'historicalSpelling equals headword'),
  ),

  'a modern relative is one word in modern letters': createWordRule(({ modernRelative }) =>
    checkCondition(
      modernRelative === undefined || /^[а-яё-]+$/i.test(modernRelative),
      `modernRelative "${modernRelative}" is not one word in modern Russian letters`,
    ),
  ),

  'a meaning has at most 40 characters': createWordRule(({ meaning }) =>
    checkLanguages((language) =>
      checkRange('meaning length', meaning[language].length, { max: 40 }),
    ),
  ),

  'a meaning has no word over 15 letters': createWordRule(({ meaning }) =>
    checkLanguages((language) =>
      splitTokens(meaning[language]).flatMap((token) =>
        checkRange(`length of "${token}" in meaning`, token.length, { max: 15 }),
      ),
    ),
  ),

  'a meaning is capitalised': createWordRule(({ meaning }) =>
    checkLanguages((language) =>
      checkCondition(!/^[«“]?\p{Ll}/u.test(meaning[language]), 'meaning starts in lower case'),
    ),
  ),

  'a meaning has no final full stop': createWordRule(({ meaning }) =>
    checkLanguages((language) =>
      checkCondition(!meaning[language].endsWith('.'), 'meaning ends with a full stop'),
    ),
  ),

  'a meaning does not repeat the stem of the headword': createWordRule(({ headword, meaning }) =>
    splitTokens(createSearchKey(meaning.ru))
      .filter((token) => hasHeadwordStem(token, headword))
      .map((token) => `"${token}" in meaning.ru repeats the stem of the headword`),
  ),

  'description, origin and context have at most 3 sentences each': createWordRule((word) =>
    checkLanguages((language) =>
      PROSE_FIELDS.flatMap((field) =>
        checkRange(`${field} sentence count`, countSentences(word[field][language]), { max: 3 }),
      ),
    ),
  ),

  'the first sentence of a context has at most 140 characters': createWordRule(({ context }) =>
    checkLanguages((language) => {
      const { length } = getFirstSentence(context[language]);
      return checkRange('length of the first context sentence', length, { max: 140 });
    }),
  ),

  'a context has no abbreviation or initial with a full stop': createWordRule(({ context }) =>
    checkLanguages((language) => {
      const match = ABBREVIATION.exec(context[language]) ?? INITIAL.exec(context[language]);
      return match ? [`context has an abbreviation or initial at "${match[0]}"`] : [];
    }),
  ),
};
