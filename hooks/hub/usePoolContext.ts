import { useCorpus, useProgress } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { PoolContext } from '@/lib/games/word-pool';

/** Returns the current argument for `getWordPool`. Re-renders on every progress change. */
export function usePoolContext(): PoolContext {
  const corpus = useCorpus();
  const progress = useProgress((current) => current);
  const { isTablet } = useWindowClass();
  return { corpus, progress, isTablet };
}
