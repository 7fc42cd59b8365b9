import { useEffect, useState } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';

interface RepeatedTapGuard {
  /** The item on which a tap would now be the second touch of a double tap. */
  guardedIndex: number | null;
  guardItem: (index: number) => void;
}

/** Keeps the index passed to `guardItem` for `DOUBLE_TAP_INTERVAL_MS` after the next render. */
export function useRepeatedTapGuard(): RepeatedTapGuard {
  const [guardedIndex, setGuardedIndex] = useState<number | null>(null);

  useEffect(() => {
    if (guardedIndex === null) {
      return;
    }
    const timer = setTimeout(() => setGuardedIndex(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [guardedIndex]);

  return { guardedIndex, guardItem: setGuardedIndex };
}
