import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { HeadingTracker } from '@/services/heading/heading-source';

export type TrackerResult = HeadingTracker | 'pending' | 'unavailable';

/** Creates one tracker for the calling component's lifetime. A refusal is `unavailable`. */
export function useHeadingTracker(): TrackerResult {
  const { headingSource } = useServices();
  const [result, setResult] = useState<TrackerResult>('pending');
  useEffect(() => {
    headingSource.createTracker().then(
      (tracker) => setResult(tracker ?? 'unavailable'),
      () => setResult('unavailable'),
    );
  }, [headingSource]);
  return result;
}
