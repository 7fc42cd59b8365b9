import { ERA_IDS, type EraId, type Word } from '@/lib/corpus/types';
import { filterWords } from '@/lib/games/word-filter';
import type { Progress } from '@/lib/progress/types';
import { type RandomSource, shuffleItems } from '@/lib/random';

export const HUNT_WORD_COUNTS = [5, 10, 15] as const;

/** What the user chose on the start screen. */
export interface HuntRequest {
  wordCount: (typeof HUNT_WORD_COUNTS)[number];
  /** Absent for all eras. */
  eraId?: EraId;
}

/** Reads route parameters. A missing or unknown value gives the default. */
export function parseHuntRequest(params: { wordCount?: string; eraId?: string }): HuntRequest {
  return {
    wordCount:
      HUNT_WORD_COUNTS.find((count) => String(count) === params.wordCount) ?? HUNT_WORD_COUNTS[0],
    eraId: ERA_IDS.find((eraId) => eraId === params.eraId),
  };
}

/** Selects the words of a hunt at random, uncollected ones first. */
export function selectHuntWordIds(
  words: readonly Word[],
  { wordCount, eraId }: HuntRequest,
  progress: Progress,
  random: RandomSource,
): string[] {
  const wordIds = shuffleItems(filterWords(words, { eraId }, progress), random).map(({ id }) => id);
  const uncollectedIds = wordIds.filter((wordId) => !progress.words[wordId]?.collected);
  const collectedIds = wordIds.filter((wordId) => progress.words[wordId]?.collected);
  return [...uncollectedIds, ...collectedIds].slice(0, wordCount);
}
