const VOWELS = 'аеёиоуыэюяѣіѵ';
const COMBINING_ACUTE_ACCENT = '\u0301';

/** Reports whether the lower-case `letter` is a Russian vowel, historical letters included. */
export function isVowel(letter: string): boolean {
  return letter.length === 1 && VOWELS.includes(letter);
}

/** Marks the vowel at `stressIndex`. Monosyllables and a stressed ё are returned unchanged. */
export function addStressMark(headword: string, stressIndex: number): string {
  const vowelCount = [...headword].filter(isVowel).length;
  if (vowelCount < 2 || headword[stressIndex] === 'ё') {
    return headword;
  }
  const markIndex = stressIndex + 1;
  return headword.slice(0, markIndex) + COMBINING_ACUTE_ACCENT + headword.slice(markIndex);
}
