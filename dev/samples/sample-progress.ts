import { resetProgress } from '@/lib/progress/profile-rules';
import type { ProgressChange } from '@/lib/progress/types';
import { saveNote, toggleFavourite } from '@/lib/progress/word-rules';
import { createSeededRandom } from '@/lib/random';
import { bundledCorpus } from '@/services/database/bundled-corpus';
import { upsertChangedRows, writeChange } from '@/services/database/progress-queries';
import type { Repository } from '@/services/database/repository';
import type { SqlDriver } from '@/services/database/sql-driver';
import { createSqlRepository } from '@/services/database/sql-repository';
import { runTransaction } from '@/services/database/transaction';
import type { StoreServices } from '@/services/services';
import { openProgressStore } from '@/store/launch-store';
import type { ProgressStore } from '@/store/progress-store';

import { recordSession } from './record-session';

/** The share of the story's quests that each sample has finished. */
const STORY_FRACTIONS: Record<string, number> = { fresh: 0, 'mid-story': 0.21, complete: 1 };

const HISTORY_DURATION_MS = 27 * 86_400_000;
const CORRECT_ANSWER_PROBABILITY = 0.82;

async function addUserContent(progressStore: ProgressStore, wordSetId: string): Promise<void> {
  const { corpus, commitChange } = progressStore.getState();
  const wordIds = corpus.words.slice(0, 8).map((word) => word.id);
  for (const wordId of wordIds.slice(0, 3)) {
    await commitChange((progress, now) => toggleFavourite(progress, wordId, now));
    await commitChange((progress, now) => saveNote(progress, wordId, 'Найти в летописи', now));
  }
  await commitChange((_progress, now) => ({
    wordSets: [
      { id: wordSetId, name: '6 «Б»: речной путь', wordIds, createdAt: now.toISOString() },
    ],
  }));
}

/** Plays the story against a repository that only collects the changes, and returns them. */
async function createSampleChanges(
  services: StoreServices,
  storyFraction: number,
): Promise<ProgressChange[]> {
  const changes: ProgressChange[] = [];
  const endTime = services.clock.getNow().getTime();
  let time = endTime;
  const sampleServices: StoreServices = {
    ...services,
    clock: { getNow: () => new Date(time) },
    repository: {
      ...services.repository,
      saveChange(change) {
        changes.push(change);
        return Promise.resolve();
      },
    },
  };
  const progressStore = await openProgressStore(sampleServices);
  const { corpus, commitChange } = progressStore.getState();
  const random = createSeededRandom(1);
  const quests = corpus.quests.slice(0, Math.round(corpus.quests.length * storyFraction));
  const ages = quests.map(() => random() ** 1.5).sort((a, b) => b - a);

  await commitChange((progress, now) => resetProgress(progress, { keepsUserContent: false }, now));
  for (const [index, { id, gameType, wordIds }] of quests.entries()) {
    time = endTime - HISTORY_DURATION_MS * (ages[index] ?? 0);
    const answers = wordIds.map((wordId) => ({
      wordId,
      isCorrect: random() < CORRECT_ANSWER_PROBABILITY,
    }));
    await recordSession(sampleServices, progressStore, { gameType, questId: id, answers });
    // The first quests are also played from the hub, which yields best scores and learned words.
    if (index < 12) {
      await recordSession(sampleServices, progressStore, { gameType, answers });
    }
  }
  if (quests.length > 0) {
    await addUserContent(progressStore, services.createId());
  }
  return changes;
}

/** Returns a repository that replaces all progress with the sample `sampleName` when it opens. */
export function createSampleRepository(
  services: StoreServices,
  driver: SqlDriver,
  sampleName: string,
): Repository {
  const storyFraction = STORY_FRACTIONS[sampleName];
  if (storyFraction === undefined) {
    throw new Error(
      `Unknown sample "${sampleName}". Expected one of: ${Object.keys(STORY_FRACTIONS).join(', ')}.`,
    );
  }
  return {
    ...services.repository,
    async openDatabase(now) {
      // `services.repository` may have injected faults, which must not affect the sample.
      const repository = createSqlRepository(driver, bundledCorpus);
      const changes = await createSampleChanges({ ...services, repository }, storyFraction);
      await runTransaction(driver, async () => {
        await writeChange(driver, { isReset: true });
        await upsertChangedRows(driver, changes);
      });
      return services.repository.openDatabase(now);
    },
  };
}
