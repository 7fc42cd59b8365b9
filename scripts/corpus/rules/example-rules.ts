import { containsPhrase, countWords } from '../tokenize';
import { checkCondition, checkRange, checkUnique, createExampleRule, createWordRule } from './rule';

/** Works from this year on need no translation into modern Russian. */
const MODERN_RUSSIAN_START_YEAR = 1700;
/** Parentheses are absent because they may be the author's own. */
const EDITORIAL_CHARACTER = /[[\]{}<>⟦⟧_\p{M}\p{Co}]/u;

/** Rules for citations that need no reference text. */
export const EXAMPLE_RULES = {
  'an example has 4 to 30 words': createExampleRule(({ text }) =>
    checkRange('word count', countWords(text), { min: 4, max: 30 }),
  ),

  'an example contains its word form as a whole word': createExampleRule(({ text, wordForm }) =>
    checkCondition(
      text.includes(wordForm) && containsPhrase(text, wordForm),
      `wordForm "${wordForm}" is not a whole word of text`,
    ),
  ),

  'an example has no ellipsis at either end': createExampleRule(({ text }) =>
    checkCondition(!/^(…|\.{3})|(…|\.{3})$/.test(text), 'text starts or ends with an ellipsis'),
  ),

  'an example has no editorial, combining or private-use character': createExampleRule(({ text }) =>
    checkCondition(
      !EDITORIAL_CHARACTER.test(text),
      'text has an editorial, combining or private-use character',
    ),
  ),

  'an example cites a listed source': createExampleRule(({ sourceId }, { sources }) =>
    checkCondition(
      sources.some((source) => source.id === sourceId),
      `sourceId "${sourceId}" is not in sources.json`,
    ),
  ),

  'exactly the examples before 1700 have a Russian translation': createExampleRule(
    ({ sourceId, translation }, { sources }) => {
      const source = sources.find(({ id }) => id === sourceId);
      if (!source) return [];
      const isRequired = source.year < MODERN_RUSSIAN_START_YEAR;
      return checkCondition(
        isRequired === (translation.ru !== undefined),
        `translation.ru is ${isRequired ? 'required' : 'not allowed'} for a work of ${source.year}`,
      );
    },
  ),

  'the examples of a word differ': createWordRule(({ examples }) =>
    checkUnique(
      'example',
      examples.map(({ text }) => text),
    ),
  ),
};
