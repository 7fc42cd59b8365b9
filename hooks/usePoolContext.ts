import type { PoolContext } from '@/lib/games/word-pool';

import { useCorpus, useProgress } from './useProgress';
import { useWindowClass } from './useWindowClass';

/** Returns the current argument for `getWordPool`. Re-renders on every progress change. */
export function usePoolContext(): PoolContext {
  const corpus = useCorpus();
  const progress = useProgress((current) => current);
  const { isTablet } = useWindowClass();
  return { corpus, progress, isTablet };
}
