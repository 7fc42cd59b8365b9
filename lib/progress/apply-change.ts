import type { DailyActivity, Profile, Progress, ProgressChange } from './types';

export function createEmptyProgress(profile: Profile): Progress {
  return { profile, words: {}, chapters: {}, gameStats: [], activity: [], wordSets: [] };
}

/** Returns `rows` as a record keyed by the value of each row's `key` field. */
export function indexRows<Key extends string, Row extends Record<Key, string>>(
  rows: readonly Row[],
  key: Key,
): Record<string, Row> {
  return Object.fromEntries(rows.map((row) => [row[key], row]));
}

function mergeRow<Row>(rows: readonly Row[], row: Row | undefined, key: keyof Row): readonly Row[] {
  if (!row) {
    return rows;
  }
  const index = rows.findIndex((existing) => existing[key] === row[key]);
  const merged = [...rows];
  merged[index === -1 ? rows.length : index] = row;
  return merged;
}

function mergeActivity(
  days: readonly DailyActivity[],
  day: DailyActivity | undefined,
): readonly DailyActivity[] {
  const isNewDay = day && !days.some(({ localDate }) => localDate === day.localDate);
  return isNewDay ? [day, ...days] : mergeRow(days, day, 'localDate');
}

/** Returns the progress after `change`. Parts that the change omits keep their identity. */
export function applyChange(progress: Progress, change: ProgressChange): Progress {
  const base = change.isReset ? createEmptyProgress(progress.profile) : progress;
  const { words, chapter, deletedWordSetId } = change;

  let wordSets = deletedWordSetId
    ? base.wordSets.filter((wordSet) => wordSet.id !== deletedWordSetId)
    : base.wordSets;
  for (const wordSet of change.wordSets ?? []) {
    wordSets = mergeRow(wordSets, wordSet, 'id');
  }

  return {
    profile: change.profile ?? base.profile,
    words: words ? { ...base.words, ...indexRows(words, 'wordId') } : base.words,
    chapters: chapter ? { ...base.chapters, [chapter.chapterId]: chapter } : base.chapters,
    gameStats: mergeRow(base.gameStats, change.gameStats, 'gameType'),
    activity: mergeActivity(base.activity, change.activity),
    wordSets,
  };
}
