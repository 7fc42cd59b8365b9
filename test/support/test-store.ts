import { randomUUID } from 'node:crypto';

import { recordSession, type SessionScript } from '@/dev/samples/record-session';
import { createSeededRandom } from '@/lib/random';
import { bundledCorpus } from '@/services/database/bundled-corpus';
import { createSqlRepository } from '@/services/database/sql-repository';
import { openProgressStore } from '@/store/launch-store';
import { createFakeClock } from '@/test/fakes/fake-clock';
import { createFakeSqlDriver } from '@/test/fakes/fake-sql-driver';

/** Creates store services with the production repository on an in-memory SQLite `driver`. */
export async function createStoreServices({
  seed = 1,
  corpusAsset = bundledCorpus,
  file = undefined as Uint8Array | undefined,
} = {}) {
  const driver = await createFakeSqlDriver(file);
  return {
    driver,
    repository: createSqlRepository(driver, corpusAsset),
    clock: createFakeClock(),
    random: createSeededRandom(seed),
    createId: () => randomUUID(),
  };
}

export type TestStoreServices = Awaited<ReturnType<typeof createStoreServices>>;

/** Opens a progress store on `services`, as a launch does, with shortcuts for arranging progress. */
export async function openTestStore(services: TestStoreServices) {
  const progressStore = await openProgressStore(services);
  const { corpus, commitChange } = progressStore.getState();
  const playSession = (script: SessionScript) => recordSession(services, progressStore, script);
  return {
    progressStore,
    commitChange,
    playSession,
    getProgress: () => progressStore.getState().progress,
    /** Stores a hub quiz in which every word of `wordIds` has the same result. */
    playQuiz: (wordIds: string[], isCorrect = true) =>
      playSession({ gameType: 'quiz', answers: wordIds.map((wordId) => ({ wordId, isCorrect })) }),
    /** Stores each quest of `questIds` with the same result for every word. */
    async playQuests(questIds: string[], isCorrect = true) {
      for (const { id, gameType, wordIds } of questIds.map(corpus.getQuest)) {
        await playSession({
          gameType,
          questId: id,
          answers: wordIds.map((wordId) => ({ wordId, isCorrect })),
        });
      }
    },
  };
}

/** Returns the progress that a launch on `services` reads. */
export async function readStoredProgress(services: TestStoreServices) {
  return (await openTestStore(services)).getProgress();
}

/** Like `readStoredProgress`, but on a copy of the database file, as after a process exit. */
export async function readProgressAfterRestart(services: TestStoreServices) {
  return readStoredProgress(await createStoreServices({ file: services.driver.exportFile() }));
}
