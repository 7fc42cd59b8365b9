import { createContext } from 'react';
import { useStore } from 'zustand';

import type { CorpusIndex } from '@/lib/corpus/corpus-index';
import type { Progress } from '@/lib/progress/types';
import type { ProgressState, ProgressStore } from '@/store/progress-store';

import { useRequiredContext } from './useRequiredContext';

export const ProgressStoreContext = createContext<ProgressStore | null>(null);

export function useProgressStore(): ProgressStore {
  return useRequiredContext(ProgressStoreContext, 'ProgressStoreContext');
}

/** Subscribes to a part of the progress. `selector` must return a primitive or a stored object. */
export function useProgress<Selection>(selector: (progress: Progress) => Selection): Selection {
  return useStore(useProgressStore(), (state) => selector(state.progress));
}

export function useCorpus(): CorpusIndex {
  return useStore(useProgressStore(), (state) => state.corpus);
}

export function useCommitChange(): ProgressState['commitChange'] {
  return useStore(useProgressStore(), (state) => state.commitChange);
}
