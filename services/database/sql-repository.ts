import { createProfile } from '@/lib/progress/profile-rules';
import { createTaskQueue } from '@/lib/task-queue';

import { readCorpus, writeCorpus } from './corpus-queries';
import { migrateSchema } from './migrate-schema';
import { abandonActiveRows, readProgress, writeChange } from './progress-queries';
import type { CorpusAsset, Repository, StoredData } from './repository';
import type { SqlDriver } from './sql-driver';
import { runTransaction } from './transaction';

export function createSqlRepository(driver: SqlDriver, corpusAsset: CorpusAsset): Repository {
  // A statement from an overlapping call would join the open transaction and share its rollback.
  const enqueueTask = createTaskQueue();

  async function loadStoredData(now: Date): Promise<StoredData> {
    const [profileRow] = await driver.executeStatement('SELECT corpusHash FROM Profile');
    if (!profileRow) {
      await writeChange(driver, { profile: createProfile(now) });
    }
    if (profileRow?.corpusHash !== corpusAsset.hash) {
      await writeCorpus(driver, corpusAsset.loadCorpus(), corpusAsset.hash);
    }
    await abandonActiveRows(driver);
    return { corpus: await readCorpus(driver), progress: await readProgress(driver) };
  }

  async function openDatabase(now: Date): Promise<StoredData> {
    await driver.executeScript('PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL');
    await migrateSchema(driver);
    return runTransaction(driver, () => loadStoredData(now));
  }

  return {
    openDatabase: (now) => enqueueTask(() => openDatabase(now)),
    saveChange: (change) =>
      enqueueTask(() => runTransaction(driver, () => writeChange(driver, change))),
    deleteDatabase: () => enqueueTask(() => driver.deleteDatabase()),
  };
}
