import type { Profile } from './types';

export const XP_REWARDS = {
  correctAnswer: 10,
  finishedGame: 20,
  chapterDone: 50,
  huntWord: 15,
  finishedHunt: 30,
} as const;

const LEVEL_XP_FACTOR = 100;

export interface LevelProgress {
  level: number;
  /** Total XP at which the next level starts. */
  nextLevelXp: number;
  /** Position between the current and the next threshold, in [0, 1). */
  fraction: number;
}

export function getLevel(xp: number): number {
  return Math.floor(Math.sqrt(xp / LEVEL_XP_FACTOR)) + 1;
}

export function getLevelProgress(xp: number): LevelProgress {
  const level = getLevel(xp);
  const currentLevelXp = LEVEL_XP_FACTOR * (level - 1) ** 2;
  const nextLevelXp = LEVEL_XP_FACTOR * level ** 2;
  return { level, nextLevelXp, fraction: (xp - currentLevelXp) / (nextLevelXp - currentLevelXp) };
}

export function addXp(profile: Profile, amount: number): Profile {
  const xp = profile.xp + amount;
  return { ...profile, xp, level: getLevel(xp) };
}
