import type { Corpus, Word } from '@/lib/corpus/types';
import type { Progress, ProgressChange, WordSet } from '@/lib/progress/types';

export function findWordSet(
  progress: Progress,
  wordSetId: string | undefined,
): WordSet | undefined {
  return progress.wordSets.find(({ id }) => id === wordSetId);
}

/** Returns a set's words in the order added, without those that a corpus update has retired. */
export function getWordSetWords(wordSet: WordSet, corpus: Corpus): Word[] {
  return wordSet.wordIds.flatMap((wordId) => corpus.words.find(({ id }) => id === wordId) ?? []);
}

/** `fields.name` must have passed `findNameError`. */
export function createWordSet(fields: Omit<WordSet, 'createdAt'>, now: Date): ProgressChange {
  return { wordSets: [{ ...fields, name: fields.name.trim(), createdAt: now.toISOString() }] };
}

/** `name` must have passed `findNameError`. An unknown `wordSetId` yields an empty change. */
export function renameWordSet(progress: Progress, wordSetId: string, name: string): ProgressChange {
  const wordSet = findWordSet(progress, wordSetId);
  return wordSet ? { wordSets: [{ ...wordSet, name: name.trim() }] } : {};
}

/** Removes `wordId` from the set, or appends it. An unknown `wordSetId` yields an empty change. */
export function toggleWordInSet(
  progress: Progress,
  wordSetId: string,
  wordId: string,
): ProgressChange {
  const wordSet = findWordSet(progress, wordSetId);
  if (!wordSet) {
    return {};
  }
  const wordIds = wordSet.wordIds.includes(wordId)
    ? wordSet.wordIds.filter((id) => id !== wordId)
    : [...wordSet.wordIds, wordId];
  return { wordSets: [{ ...wordSet, wordIds }] };
}

export function deleteWordSet(wordSetId: string): ProgressChange {
  return { deletedWordSetId: wordSetId };
}
