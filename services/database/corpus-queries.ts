import type { Corpus } from '@/lib/corpus/types';

import { CHAPTER_TABLE, ERA_TABLE, QUEST_TABLE, SOURCE_TABLE, WORD_TABLE } from './corpus-tables';
import type { SqlDriver } from './sql-driver';
import { selectRows, type Table, upsertRows } from './table';

const CURRENT_ENTRIES = 'WHERE isRetired = 0 ORDER BY sortIndex';

/** Entries missing from `entries` are retired rather than deleted, as user rows refer to them. */
async function writeEntries<Entry>(
  driver: SqlDriver,
  table: Table<Entry>,
  entries: Entry[],
): Promise<void> {
  const columns = { ...table.columns, sortIndex: 'scalar', isRetired: 'boolean' };
  await driver.executeStatement(`UPDATE ${table.name} SET isRetired = 1`);
  await upsertRows(
    driver,
    { ...table, columns },
    entries.map((entry, sortIndex) => ({ ...entry, sortIndex, isRetired: false })),
  );
}

/** Stores `corpus` and its `hash`. The caller provides the transaction and the Profile row. */
export async function writeCorpus(driver: SqlDriver, corpus: Corpus, hash: string): Promise<void> {
  await writeEntries(driver, ERA_TABLE, corpus.eras);
  await writeEntries(driver, SOURCE_TABLE, corpus.sources);
  await writeEntries(driver, CHAPTER_TABLE, corpus.chapters);
  await writeEntries(driver, QUEST_TABLE, corpus.quests);
  await writeEntries(driver, WORD_TABLE, corpus.words);
  await driver.executeStatement('UPDATE Profile SET corpusHash = ?', [hash]);
}

export async function readCorpus(driver: SqlDriver): Promise<Corpus> {
  return {
    eras: await selectRows(driver, ERA_TABLE, CURRENT_ENTRIES),
    sources: await selectRows(driver, SOURCE_TABLE, CURRENT_ENTRIES),
    chapters: await selectRows(driver, CHAPTER_TABLE, CURRENT_ENTRIES),
    quests: await selectRows(driver, QUEST_TABLE, CURRENT_ENTRIES),
    words: await selectRows(driver, WORD_TABLE, CURRENT_ENTRIES),
  };
}
