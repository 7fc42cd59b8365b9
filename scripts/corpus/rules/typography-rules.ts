import type { Language } from '@/lib/corpus/types';

import { listDisplayedTexts, type DisplayedText } from '../displayed-texts';
import { findMissingCharacters } from '../fonts';
import { splitTokens } from '../tokenize';
import { checkCondition, type Rule } from './rule';

/** An accent on a Latin or Greek letter is spelling, not a stress mark. */
const STRESSED_CYRILLIC_LETTER = /\p{Script=Cyrillic}\p{M}?[\u0300\u0301]/u;
/** Russian allows “ because it closes a nested quotation: «… „…“». */
const FORBIDDEN_QUOTES: Record<Language, RegExp> = { ru: /["'”]/, en: /["'«»„]/ };

function createTextRule(check: (displayedText: DisplayedText) => string[]): Rule {
  return (files) =>
    listDisplayedTexts(files).flatMap((displayedText) => {
      const { filePath, entryName, language, fieldName } = displayedText;
      return check(displayedText).map((message) => ({
        filePath,
        entryName,
        message: `${language}: ${fieldName} ${message}`,
      }));
    });
}

/** Ignores ъ and ь, which Proto-Slavic reconstructions use among Latin letters (*šelmъ). */
function hasMixedScripts(token: string): boolean {
  return /\p{Script=Latin}/u.test(token) && /(?![ъь])\p{Script=Cyrillic}/u.test(token);
}

/** Rules for the characters of every displayed text. */
export const TYPOGRAPHY_RULES = {
  'no word mixes Latin and Cyrillic letters': createTextRule(({ text }) =>
    splitTokens(text)
      .filter(hasMixedScripts)
      .map((token) => `mixes Latin and Cyrillic letters in "${token}"`),
  ),

  'no text has a stress mark': createTextRule(({ text, isVerbatim }) => {
    if (isVerbatim) return [];
    return checkCondition(
      !STRESSED_CYRILLIC_LETTER.test(text.normalize('NFD')),
      'has a stress mark',
    );
  }),

  'quotation marks and apostrophes suit the language': createTextRule(
    ({ text, language, isVerbatim }) => {
      if (isVerbatim) return [];
      const match = FORBIDDEN_QUOTES[language].exec(text);
      return match ? [`has the character ${match[0]}, expected «» in ru and “” or ’ in en`] : [];
    },
  ),

  'every character is in the fonts that draw it': createTextRule(({ text, families }) =>
    families.flatMap((family) =>
      findMissingCharacters(text, family).map(
        (character) => `has "${character}", which ${family} lacks`,
      ),
    ),
  ),
};
