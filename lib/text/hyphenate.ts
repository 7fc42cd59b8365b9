const VOWEL = '[аеёиоуыэюя]\u0301?';
const CONSONANT = '[бвгджзйклмнпрстфхцчшщ]';
const ONSET = `(${CONSONANT}|[бгдкптф][лр])`;
/** A vowel and at most one consonant, before the next syllable: о|на, аль|ни, е|клю. */
const SYLLABLE_END_PATTERN = new RegExp(`${VOWEL}(${CONSONANT}ь?)??(?=${ONSET}${VOWEL})`, 'g');

/**
 * Breaks a lower-case Russian `word` into two lines at the syllable boundary nearest to its
 * middle. A word without such a boundary is returned unchanged.
 */
export function hyphenateWord(word: string): string {
  const getDistanceToMiddle = (index: number): number => Math.abs(index - word.length / 2);
  const breakIndex = [...word.matchAll(SYLLABLE_END_PATTERN)]
    .map((match) => match.index + match[0].length)
    .sort((first, second) => getDistanceToMiddle(first) - getDistanceToMiddle(second))
    .at(0);
  return breakIndex === undefined
    ? word
    : `${word.slice(0, breakIndex)}-\n${word.slice(breakIndex)}`;
}
