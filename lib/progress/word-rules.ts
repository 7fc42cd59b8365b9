import type { Word } from '@/lib/corpus/types';

import type { CollectionMethod, Progress, ProgressChange, WordProgress } from './types';

/** Number of different sessions with a correct answer after which a word is learned. */
export const LEARNED_SESSION_COUNT = 3;

/** In code points, after trimming. */
export const MAX_NOTE_LENGTH = 500;

export function createWordProgress(wordId: string, now: Date): WordProgress {
  return {
    wordId,
    collected: false,
    correct: 0,
    attempts: 0,
    correctSessionIds: [],
    learned: false,
    favourite: false,
    isLastAnswerWrong: false,
    updatedAt: now.toISOString(),
  };
}

/** Returns the stored or a new row for `wordId`, with `updatedAt` set to `now`. */
export function prepareWordUpdate(progress: Progress, wordId: string, now: Date): WordProgress {
  const stored = progress.words[wordId];
  return stored ? { ...stored, updatedAt: now.toISOString() } : createWordProgress(wordId, now);
}

/** Marks `word` as collected. A word that is already collected keeps its first `collectedVia`. */
export function collectWord(word: WordProgress, method: CollectionMethod): WordProgress {
  return word.collected ? word : { ...word, collected: true, collectedVia: method };
}

/** Counts the `words` whose progress row has `flag` set. */
export function countWords(
  words: readonly Word[],
  wordProgress: Progress['words'],
  flag: 'collected' | 'learned' | 'favourite',
): number {
  return words.filter((word) => wordProgress[word.id]?.[flag]).length;
}

export function toggleFavourite(progress: Progress, wordId: string, now: Date): ProgressChange {
  const word = prepareWordUpdate(progress, wordId, now);
  return { words: [{ ...word, favourite: !word.favourite }] };
}

/** Counts the code points of the note that `saveNote` would store for `text`. */
export function getNoteLength(text: string): number {
  return [...text.trim()].length;
}

/** Stores the trimmed `text` as the word's note. Blank text deletes the note. */
export function saveNote(
  progress: Progress,
  wordId: string,
  text: string,
  now: Date,
): ProgressChange {
  if (getNoteLength(text) > MAX_NOTE_LENGTH) {
    throw new RangeError(`The note for word "${wordId}" exceeds ${MAX_NOTE_LENGTH} code points.`);
  }
  const note = text.trim();
  const word = prepareWordUpdate(progress, wordId, now);
  return { words: [{ ...word, note: note === '' ? undefined : note }] };
}
