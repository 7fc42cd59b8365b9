import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CorpusIndex } from '@/lib/corpus/corpus-index';
import { applyChange } from '@/lib/progress/apply-change';
import type { Progress, ProgressChange } from '@/lib/progress/types';
import { createTaskQueue } from '@/lib/task-queue';
import type { StoreServices } from '@/services/services';

type WriteDecision = 'retry' | 'cancel';

/** A rejected write. Later writes wait until `resolve` is called. */
interface WriteFailure {
  error: unknown;
  resolve: (decision: WriteDecision) => void;
}

export interface ProgressState {
  corpus: CorpusIndex;
  progress: Progress;
  writeFailure: WriteFailure | null;
  /**
   * The only way to modify user data. Calls `createChange` once earlier commits have settled, stores
   * the change and then publishes it. Resolves to `null` if the user cancels after a failed write.
   */
  commitChange: <Change extends ProgressChange>(
    createChange: (progress: Progress, now: Date) => Change,
  ) => Promise<Change | null>;
}

export type ProgressStore = StoreApi<ProgressState>;

export function createProgressStore(
  { repository, clock }: StoreServices,
  corpus: CorpusIndex,
  initialProgress: Progress,
): ProgressStore {
  const enqueueTask = createTaskQueue();

  return createStore<ProgressState>((set, get) => {
    async function saveWithRetry(change: ProgressChange): Promise<boolean> {
      try {
        await repository.saveChange(change);
        return true;
      } catch (error) {
        const decision = await new Promise<WriteDecision>((resolve) => {
          set({ writeFailure: { error, resolve } });
        });
        set({ writeFailure: null });
        return decision === 'retry' && saveWithRetry(change);
      }
    }

    return {
      corpus,
      progress: initialProgress,
      writeFailure: null,
      commitChange: (createChange) =>
        enqueueTask(async () => {
          const { progress } = get();
          const change = createChange(progress, clock.getNow());
          if (!(await saveWithRetry(change))) {
            return null;
          }
          set({ progress: applyChange(progress, change) });
          return change;
        }),
    };
  });
}
