import type { Word } from '@/lib/corpus/types';

/** Returns a key that is equal for a word and its synonyms, and for no other word. */
export function getSynonymKey(word: Word): string {
  return word.synonymGroup === undefined ? `word:${word.id}` : `group:${word.synonymGroup}`;
}

/** Returns the first `count` of `words`, skipping repeats and synonyms of a word already taken. */
export function takeDistinctWords(words: Iterable<Word>, count: number): Word[] {
  const wordsByKey = new Map<string, Word>();
  for (const word of words) {
    if (wordsByKey.size === count) {
      break;
    }
    const key = getSynonymKey(word);
    wordsByKey.set(key, wordsByKey.get(key) ?? word);
  }
  return [...wordsByKey.values()];
}
