import type { Profile, Progress, ProgressChange, Settings } from './types';
import { createWordProgress } from './word-rules';

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  language: 'system',
  isSoundEnabled: true,
  isHapticsEnabled: true,
  isDictionaryMode: false,
};

export function createProfile(now: Date, settings: Settings = DEFAULT_SETTINGS): Profile {
  return { ...settings, id: 'local', xp: 0, level: 1, createdAt: now.toISOString() };
}

export function updateSettings(progress: Progress, settings: Partial<Settings>): ProgressChange {
  return { profile: { ...progress.profile, ...settings } };
}

export interface ResetOptions {
  /** Keeps word sets, notes and settings. */
  keepsUserContent: boolean;
}

/** Returns the change that restores the first-launch state. */
export function resetProgress(
  progress: Progress,
  options: ResetOptions,
  now: Date,
): ProgressChange {
  if (!options.keepsUserContent) {
    return { isReset: true, profile: createProfile(now) };
  }
  return {
    isReset: true,
    profile: createProfile(now, progress.profile),
    words: Object.values(progress.words)
      .filter((word) => word.note !== undefined)
      .map((word) => ({ ...createWordProgress(word.wordId, now), note: word.note })),
    wordSets: progress.wordSets,
  };
}
