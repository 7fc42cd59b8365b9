import { parseContextText, type TextSegment } from '@/lib/corpus/context-text';
import { transliterateWord } from '@/lib/text/transliterate';

import type { WordEntry } from '../schemas';
import { countWords } from '../tokenize';
import {
  checkCondition,
  checkEqual,
  checkLanguages,
  checkRange,
  createChapterRule,
  type Rule,
} from './rule';

type Paragraph = TextSegment[];

function createContextTextRule(
  check: (paragraphs: Paragraph[], words: WordEntry[]) => string[],
): Rule {
  return createChapterRule(({ contextText, words }) =>
    checkLanguages((language) => check(parseContextText(contextText[language]), words)),
  );
}

function getSceneSegments(paragraphs: Paragraph[]): TextSegment[] {
  return paragraphs.slice(0, -1).flat();
}

function countParagraphWords(paragraphs: Paragraph[]): number {
  const texts = paragraphs.map((segments) => segments.map(({ text }) => text).join(''));
  return countWords(texts.join(' '));
}

/** Rules for `contextText`, which is a scene followed by one paragraph of historical facts. */
export const CONTEXT_TEXT_RULES = {
  'a scene has 3 or 4 paragraphs': createContextTextRule((paragraphs) =>
    checkRange('scene paragraph count', paragraphs.length - 1, { min: 3, max: 4 }),
  ),

  'a scene has 150 to 250 words': createContextTextRule((paragraphs) => {
    const wordCount = countParagraphWords(paragraphs.slice(0, -1));
    return checkRange('scene word count', wordCount, { min: 150, max: 250 });
  }),

  'a history paragraph has 40 to 90 words': createContextTextRule((paragraphs) => {
    const wordCount = countParagraphWords(paragraphs.slice(-1));
    return checkRange('history paragraph word count', wordCount, { min: 40, max: 90 });
  }),

  'a scene starts with a capital letter': createChapterRule(({ contextText }) =>
    checkLanguages((language) =>
      checkCondition(
        /^\p{Lu}/u.test(contextText[language]),
        'contextText does not start with a capital letter',
      ),
    ),
  ),

  'a scene links every chapter word once in both languages': createContextTextRule(
    (paragraphs, words) =>
      words.flatMap(({ id, headword }) => {
        const links = getSceneSegments(paragraphs).filter(({ wordId }) => wordId === id);
        return checkEqual(`scene link count of ${headword}`, links.length, 1);
      }),
  ),

  'a context text links only the words of its chapter': createContextTextRule((paragraphs, words) =>
    paragraphs
      .flat()
      .filter(({ wordId }) => wordId !== undefined && !words.some(({ id }) => id === wordId))
      .map(({ wordId }) => `link target "${wordId}" is not a word of the chapter`),
  ),

  'a context text has no malformed link or single line break': createContextTextRule((paragraphs) =>
    paragraphs
      .flat()
      .filter(({ text }) => /[[\]|\n]/.test(text))
      .map(({ text }) => `contextText has malformed markup in ${JSON.stringify(text)}`),
  ),

  'an English link shows the transliterated headword': createChapterRule(({ contextText, words }) =>
    getSceneSegments(parseContextText(contextText.en)).flatMap(({ text, wordId }) => {
      const word = words.find(({ id }) => id === wordId);
      if (!word) return [];
      const label = `English link text of ${word.headword}`;
      return checkEqual(label, text.toLowerCase(), transliterateWord(word.headword));
    }),
  ),
};
