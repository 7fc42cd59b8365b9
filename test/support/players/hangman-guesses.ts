import type { Word } from '@/lib/corpus/types';
import { normalizeLetters } from '@/lib/text/normalize';

export function getWinningLetters(word: Word) {
  return [...new Set(normalizeLetters(word.headword))];
}

/** Returns six letters that `word` does not contain. */
export function getLosingLetters(word: Word) {
  const wordLetters = getWinningLetters(word);
  return [...'абвгдежзиклмнопрстуф'].filter((letter) => !wordLetters.includes(letter)).slice(0, 6);
}
