import type { Word } from '@/lib/corpus/types';
import { createSearchKey } from '@/lib/text/normalize';
import { transliterateWord } from '@/lib/text/transliterate';

import { createQueryKey } from './query-key';

interface WordKeys {
  /** The headword in its modern, historical and Latin spellings. */
  spellings: string[];
  /** The modern relative and each word of the meaning in both languages. */
  meaningTerms: string[];
  /** All searchable fields, joined. */
  fullText: string;
}

type MatchRule = (keys: WordKeys, queryKey: string) => boolean;

/** Ordered from the strongest match to the weakest. A word's rank is its first matching index. */
const MATCH_RULES: MatchRule[] = [
  ({ spellings }, queryKey) => spellings.includes(queryKey),
  ({ spellings }, queryKey) => spellings.some((spelling) => spelling.startsWith(queryKey)),
  ({ meaningTerms }, queryKey) => meaningTerms.includes(queryKey),
  ({ meaningTerms }, queryKey) => meaningTerms.some((term) => term.startsWith(queryKey)),
  ({ spellings }, queryKey) => spellings.some((spelling) => spelling.includes(queryKey)),
  ({ fullText }, queryKey) => fullText.includes(queryKey),
  ({ fullText }, queryKey) => queryKey.split(' ').every((term) => fullText.includes(term)),
];

const keysByWord = new WeakMap<Word, WordKeys>();

/** Normalises all `texts` in one call, which shortens the first search of a large corpus. */
function createSearchKeys(texts: (string | undefined)[]): string[] {
  return createSearchKey(texts.filter(Boolean).join('|')).split('|');
}

function createWordKeys({ headword, historicalSpelling, modernRelative, meaning }: Word): WordKeys {
  const spellings = createSearchKeys([
    headword,
    historicalSpelling,
    transliterateWord(headword),
    // ё is transliterated as either "yo" or "e".
    transliterateWord(headword.replaceAll('ё', 'е')),
  ]);
  const meanings = createSearchKeys([modernRelative, meaning.ru, meaning.en]);
  return {
    spellings,
    meaningTerms: meanings.flatMap((text) => text.split(/[^a-zа-я0-9]+/)),
    fullText: [...spellings, ...meanings].join('\n'),
  };
}

function getWordKeys(word: Word): WordKeys {
  let keys = keysByWord.get(word);
  if (!keys) {
    keys = createWordKeys(word);
    keysByWord.set(word, keys);
  }
  return keys;
}

/**
 * Returns the `words` that match `query`, best first; equal matches keep their order.
 * A blank `query` returns the `words` array itself.
 */
export function searchWords(words: readonly Word[], query: string): readonly Word[] {
  const queryKey = createQueryKey(query);
  if (queryKey === '') {
    return words;
  }
  const wordsByRank = MATCH_RULES.map((): Word[] => []);
  for (const word of words) {
    const keys = getWordKeys(word);
    const rank = MATCH_RULES.findIndex((isMatch) => isMatch(keys, queryKey));
    wordsByRank[rank]?.push(word);
  }
  return wordsByRank.flat();
}
