import { indexRows } from '@/lib/progress/apply-change';
import type { Progress, ProgressChange } from '@/lib/progress/types';

import type { SqlDriver } from './sql-driver';
import { selectRows, upsertRows } from './table';
import {
  ANSWER_TABLE,
  AR_HUNT_TABLE,
  CHAPTER_PROGRESS_TABLE,
  DAILY_ACTIVITY_TABLE,
  GAME_SESSION_TABLE,
  GAME_STATS_TABLE,
  PROFILE_TABLE,
  WORD_PROGRESS_TABLE,
  WORD_SET_TABLE,
} from './user-tables';

// Answer precedes GameSession, which it references. A reset overwrites the Profile row instead of
// deleting it, which keeps `corpusHash`.
const RESET_TABLES = [
  ANSWER_TABLE,
  GAME_SESSION_TABLE,
  AR_HUNT_TABLE,
  WORD_PROGRESS_TABLE,
  CHAPTER_PROGRESS_TABLE,
  WORD_SET_TABLE,
  GAME_STATS_TABLE,
  DAILY_ACTIVITY_TABLE,
];

export async function readProgress(driver: SqlDriver): Promise<Progress> {
  const [profile] = await selectRows(driver, PROFILE_TABLE);
  if (!profile) {
    throw new Error('The Profile table has no row with id "local".');
  }
  return {
    profile,
    words: indexRows(await selectRows(driver, WORD_PROGRESS_TABLE), 'wordId'),
    chapters: indexRows(await selectRows(driver, CHAPTER_PROGRESS_TABLE), 'chapterId'),
    gameStats: await selectRows(driver, GAME_STATS_TABLE),
    activity: await selectRows(driver, DAILY_ACTIVITY_TABLE, 'ORDER BY rowid DESC'),
    wordSets: await selectRows(driver, WORD_SET_TABLE),
  };
}

/** Upserts the rows of `changes`, with one batch per table. The caller provides the transaction. */
export async function upsertChangedRows(
  driver: SqlDriver,
  changes: readonly ProgressChange[],
): Promise<void> {
  const getValues = <Key extends keyof ProgressChange>(
    key: Key,
  ): NonNullable<ProgressChange[Key]>[] =>
    changes.map((change) => change[key]).filter((value) => value !== undefined);

  await upsertRows(driver, PROFILE_TABLE, getValues('profile'));
  await upsertRows(driver, WORD_PROGRESS_TABLE, getValues('words').flat());
  await upsertRows(driver, CHAPTER_PROGRESS_TABLE, getValues('chapter'));
  await upsertRows(driver, GAME_SESSION_TABLE, getValues('session'));
  await upsertRows(driver, ANSWER_TABLE, getValues('answer'));
  await upsertRows(driver, AR_HUNT_TABLE, getValues('hunt'));
  await upsertRows(driver, GAME_STATS_TABLE, getValues('gameStats'));
  await upsertRows(driver, DAILY_ACTIVITY_TABLE, getValues('activity'));
  await upsertRows(driver, WORD_SET_TABLE, getValues('wordSets').flat());
}

/** Applies the deletions of `change`, then writes its rows. The caller provides the transaction. */
export async function writeChange(driver: SqlDriver, change: ProgressChange): Promise<void> {
  if (change.isReset) {
    for (const table of RESET_TABLES) {
      await driver.executeStatement(`DELETE FROM ${table.name}`);
    }
  }
  if (change.deletedWordSetId) {
    await driver.executeStatement('DELETE FROM WordSet WHERE id = ?', [change.deletedWordSetId]);
  }
  await upsertChangedRows(driver, [change]);
}

/** Marks the sessions and hunts that were active when the process ended as abandoned. */
export async function abandonActiveRows(driver: SqlDriver): Promise<void> {
  for (const table of [GAME_SESSION_TABLE, AR_HUNT_TABLE]) {
    await driver.executeStatement(
      `UPDATE ${table.name} SET status = 'abandoned' WHERE status = 'active'`,
    );
  }
}
