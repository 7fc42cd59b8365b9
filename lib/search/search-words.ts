import type { Word } from '@/lib/corpus/types';
import { createSearchKey } from '@/lib/text/normalize';
import { transliterateWord } from '@/lib/text/transliterate';

import { createQueryKey } from './query-key';

/** Each list of terms is one string with a space before and after every term. */
interface WordKeys {
  /** The headword in its modern, historical and Latin spellings. */
  spellings: string;
  /** The modern relative and each word of the meaning in both languages. */
  meaningTerms: string;
  /** All searchable fields, with their punctuation. */
  fullText: string;
}

type MatchRule = (keys: WordKeys, queryKey: string) => boolean;

/** Ordered from the strongest match to the weakest. A word's rank is its first matching index. */
const MATCH_RULES: MatchRule[] = [
  ({ spellings }, queryKey) => spellings.includes(` ${queryKey} `),
  ({ spellings }, queryKey) => spellings.includes(` ${queryKey}`),
  ({ meaningTerms }, queryKey) => meaningTerms.includes(` ${queryKey} `),
  ({ meaningTerms }, queryKey) => meaningTerms.includes(` ${queryKey}`),
  ({ spellings }, queryKey) => spellings.includes(queryKey),
  ({ fullText }, queryKey) => fullText.includes(queryKey),
  () => true,
];

const keysByWord = new WeakMap<Word, WordKeys>();

function createWordKeys({ headword, historicalSpelling, modernRelative, meaning }: Word): WordKeys {
  const cyrillic = createSearchKey([headword, historicalSpelling].join(' '));
  // Users transliterate ё as either "yo" or "e".
  const latin = transliterateWord(headword);
  const spellings = ` ${cyrillic} ${latin} ${latin.replaceAll('yo', 'e')} `;
  const meanings = createSearchKey([modernRelative, meaning.ru, meaning.en].join(' '));
  return {
    spellings,
    meaningTerms: ` ${meanings.replace(/[^a-zа-я0-9 ]/g, ' ')} `,
    fullText: spellings + meanings,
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
 * Returns the `words` that contain every term of `query`, best first; ties keep their order.
 * A blank `query` returns the `words` array itself.
 */
export function searchWords(words: readonly Word[], query: string): readonly Word[] {
  const queryKey = createQueryKey(query);
  if (queryKey === '') {
    return words;
  }
  const queryTerms = queryKey.split(' ');
  const wordsByRank = MATCH_RULES.map((): Word[] => []);
  for (const word of words) {
    const keys = getWordKeys(word);
    if (queryTerms.every((term) => keys.fullText.includes(term))) {
      const rank = MATCH_RULES.findIndex((isMatch) => isMatch(keys, queryKey));
      wordsByRank[rank]?.push(word);
    }
  }
  return wordsByRank.flat();
}
