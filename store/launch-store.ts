import { createStore, type StoreApi } from 'zustand/vanilla';

import { createCorpusIndex } from '@/lib/corpus/corpus-index';
import { classifyDatabaseError, type DatabaseFailure } from '@/services/database/database-errors';
import type { StoreServices } from '@/services/services';

import { createProgressStore, type ProgressStore } from './progress-store';

type LaunchResult =
  | { status: 'loading' }
  | { status: 'failed'; failure: DatabaseFailure; error: unknown }
  | { status: 'ready'; progressStore: ProgressStore };

interface LaunchState {
  result: LaunchResult;
  /** Opens the database. `deletesDatabase` first deletes one that could not be opened. */
  launchApp: (options?: { deletesDatabase: boolean }) => Promise<void>;
}

/** Opens the database and returns a store over its contents. */
export async function openProgressStore(services: StoreServices): Promise<ProgressStore> {
  const { corpus, progress } = await services.repository.openDatabase(services.clock.getNow());
  return createProgressStore(services, createCorpusIndex(corpus), progress);
}

export function createLaunchStore(services: StoreServices): StoreApi<LaunchState> {
  return createStore<LaunchState>((set) => ({
    result: { status: 'loading' },
    async launchApp(options) {
      set({ result: { status: 'loading' } });
      try {
        if (options?.deletesDatabase) {
          await services.repository.deleteDatabase();
        }
        set({ result: { status: 'ready', progressStore: await openProgressStore(services) } });
      } catch (error) {
        set({ result: { status: 'failed', failure: classifyDatabaseError(error), error } });
      }
    },
  }));
}
