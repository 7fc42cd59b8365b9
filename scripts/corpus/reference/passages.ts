import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createSearchKey, normalizeLetters } from '@/lib/text/normalize';

import { containsPhrase } from '../tokenize';
import { readTsvPairs } from './tsv';

const TEXTS_DIRECTORY_NAME = 'texts';
const EDITORIAL_BRACKETS = /[()[\]{}<>⟦⟧]/g;
const EXCERPT_RADIUS_WORDS = 15;

/** Manuscript letters that `createSearchKey` does not fold, because no headword has them. */
// prettier-ignore
const MANUSCRIPT_LETTERS: Record<string, string> = {
  ѧ: 'я', ꙗ: 'я', ѹ: 'у', ꙋ: 'у', ѫ: 'у', ѡ: 'о', ѻ: 'о', ꙩ: 'о', ѿ: 'от', ѥ: 'е',
  є: 'е', ї: 'и', ꙇ: 'и', ӏ: 'и', ꙑ: 'ы', ѕ: 'з', ꙅ: 'з', ѯ: 'кс', ѱ: 'пс',
};

/** One line of a reference text. Several lines of a text may have the same `locator`. */
export interface Passage {
  locator: string;
  text: string;
}

/** Lists the ids of the reference texts in `sourcesDirectory`. */
export function listSourceIds(sourcesDirectory: string): string[] {
  return readdirSync(path.join(sourcesDirectory, TEXTS_DIRECTORY_NAME))
    .filter((fileName) => fileName.endsWith('.txt'))
    .map((fileName) => path.basename(fileName, '.txt'));
}

/** Reads all passages of one reference text. */
export function readPassages(sourcesDirectory: string, sourceId: string): Passage[] {
  const filePath = path.join(sourcesDirectory, TEXTS_DIRECTORY_NAME, `${sourceId}.txt`);
  return readTsvPairs(filePath).map(([locator, text]) => ({ locator, text }));
}

function normalizeCitation(text: string): string {
  return normalizeLetters(text).replace(EDITORIAL_BRACKETS, '');
}

/**
 * Reports whether `citation` is a continuous run of whole words in `passage`. Ignores case,
 * punctuation, editorial brackets, stress marks and ё/е.
 */
export function containsCitation(passage: Passage, citation: string): boolean {
  return containsPhrase(normalizeCitation(passage.text), normalizeCitation(citation));
}

function foldSpelling(text: string): string {
  return createSearchKey(
    normalizeCitation(text).replace(/[^а-я ]/g, (letter) => MANUSCRIPT_LETTERS[letter] ?? letter),
  );
}

/** Returns an excerpt around each word that starts with `stem`, in any historical spelling. */
export function findExcerpts(passages: Passage[], stem: string): Passage[] {
  const stemKey = foldSpelling(stem);
  const startsWithStem = (word: string): boolean =>
    foldSpelling(word)
      .replace(/^\P{L}+/u, '')
      .startsWith(stemKey);

  return passages
    .filter(({ text }) => foldSpelling(text).includes(stemKey))
    .flatMap(({ locator, text }) =>
      text.split(' ').flatMap((word, index, words) => {
        if (!startsWithStem(word)) return [];
        const startIndex = Math.max(0, index - EXCERPT_RADIUS_WORDS);
        const endIndex = index + EXCERPT_RADIUS_WORDS + 1;
        return { locator, text: words.slice(startIndex, endIndex).join(' ') };
      }),
    );
}
