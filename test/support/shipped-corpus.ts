import { createCorpusIndex } from '@/lib/corpus/corpus-index';
import { removeStressMarks } from '@/lib/text/normalize';
import { bundledCorpus } from '@/services/database/bundled-corpus';

export const corpus = createCorpusIndex(bundledCorpus.loadCorpus());

/** Returns the word whose headword (with or without its stress mark) or meaning is `text`. */
export function getWordByText(text: string) {
  const word = corpus.words.find(
    ({ headword, meaning }) =>
      headword === removeStressMarks(text) || Object.values(meaning).includes(text),
  );
  if (!word) {
    throw new Error(`No word has the headword or meaning "${text}".`);
  }
  return word;
}
