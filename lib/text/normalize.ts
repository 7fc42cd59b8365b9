// Only acute and grave accents: removing every combining mark would turn й into и.
const STRESS_MARKS = /[\u0300\u0301]/g;

/** Soft hyphen, zero-width and direction marks, and byte order mark, which arrive with pasted text. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;

// Text without such a character skips Unicode normalisation, which is slow.
const POSSIBLY_ACCENTED_CHARACTER = /[^ -~А-яё]/;

const MODERN_LETTERS: Record<string, string> = { ѣ: 'е', і: 'и', ѳ: 'ф', ѵ: 'и' };

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Removes stress marks, including those in precomposed letters such as ѐ. */
export function removeStressMarks(text: string): string {
  if (!POSSIBLY_ACCENTED_CHARACTER.test(text)) {
    return text;
  }
  return text.normalize('NFD').replace(STRESS_MARKS, '').normalize('NFC');
}

/** Returns the form that games compare: lower case, no stress marks, ё mapped to е. */
export function normalizeLetters(text: string): string {
  return removeStressMarks(text.toLowerCase()).replaceAll('ё', 'е');
}

/**
 * Returns the form that search compares. In addition to `normalizeLetters`, it folds historical
 * letters, a word-final ъ, typographic apostrophes and whitespace.
 */
export function createSearchKey(text: string): string {
  return normalizeLetters(text)
    .replace(/[ѣіѳѵ]/g, (letter) => MODERN_LETTERS[letter] ?? letter)
    .replace(/(?<=[а-я])ъ(?![а-я])/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
