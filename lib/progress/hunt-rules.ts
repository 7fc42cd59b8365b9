import type { ArHunt, Progress, ProgressChange } from './types';
import { collectWord, prepareWordUpdate } from './word-rules';
import { addXp, XP_REWARDS } from './xp';

export interface HuntChange extends ProgressChange {
  hunt: ArHunt;
}

export function createHunt(id: string, wordIds: string[], now: Date): ArHunt {
  const startedAt = now.toISOString();
  return { id, target: wordIds.length, found: 0, wordIds, startedAt, status: 'active' };
}

/** Returns all XP that `hunt` has paid so far. */
export function getHuntXp(hunt: Pick<ArHunt, 'found' | 'status'>): number {
  const bonus = hunt.status === 'finished' ? XP_REWARDS.finishedHunt : 0;
  return hunt.found * XP_REWARDS.huntWord + bonus;
}

/** Collects one card. The last card finishes the hunt and pays its bonus in the same change. */
export function recordHuntFind(
  progress: Progress,
  activeHunt: ArHunt,
  wordId: string,
  now: Date,
): HuntChange {
  const found = activeHunt.found + 1;
  const status = found === activeHunt.target ? 'finished' : 'active';
  const hunt: ArHunt = { ...activeHunt, found, status };
  return {
    hunt,
    profile: addXp(progress.profile, getHuntXp(hunt) - getHuntXp(activeHunt)),
    words: [collectWord(prepareWordUpdate(progress, wordId, now), 'ar')],
  };
}

/** Ends an active `hunt` without its bonus. An ended hunt is left unchanged. */
export function abandonHunt(hunt: ArHunt): HuntChange {
  return { hunt: hunt.status === 'active' ? { ...hunt, status: 'abandoned' } : hunt };
}
