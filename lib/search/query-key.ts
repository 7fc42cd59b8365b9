import { createSearchKey, normalizeLetters, removeInvisibleCharacters } from '@/lib/text/normalize';

// b, h, k, m and t are homoglyphs in upper case. Printed texts use ú for a stressed и.
// prettier-ignore
const CYRILLIC_HOMOGLYPHS: Record<string, string> = {
  a: 'а', b: 'в', c: 'с', e: 'е', ë: 'е', h: 'н', i: 'і', k: 'к',
  m: 'м', o: 'о', p: 'р', t: 'т', u: 'и', x: 'х', y: 'у',
};

const CYRILLIC_LETTER = /[\u0400-\u04ff]/;

function replaceHomoglyphs(term: string): string {
  return CYRILLIC_LETTER.test(term)
    ? [...term].map((letter) => CYRILLIC_HOMOGLYPHS[letter] ?? letter).join('')
    : term;
}

/** Returns the search key of a typed `query`. Latin homoglyphs in a Cyrillic term become Cyrillic. */
export function createQueryKey(query: string): string {
  const text = normalizeLetters(removeInvisibleCharacters(query));
  return createSearchKey(text.replace(/\S+/g, replaceHomoglyphs));
}
