const WIDE_LETTERS = 'жмфшщыю';
const NARROW_LETTERS = 'абвгезосутьэёіѳѵ';
const WIDE_LETTER_EM = 1.02;
const NARROW_LETTER_EM = 0.62;
const OTHER_LETTER_EM = 0.74;

function getLetterWidthEm(letter: string): number {
  if (letter === '\u0301') {
    return 0;
  }
  if (WIDE_LETTERS.includes(letter)) {
    return WIDE_LETTER_EM;
  }
  return NARROW_LETTERS.includes(letter) ? NARROW_LETTER_EM : OTHER_LETTER_EM;
}

/** Returns an upper bound, in em, of the width of a lower-case Russian `word` in Noto Serif Bold. */
export function estimateWordWidthEm(word: string): number {
  return [...word].reduce((width, letter) => width + getLetterWidthEm(letter), 0);
}
