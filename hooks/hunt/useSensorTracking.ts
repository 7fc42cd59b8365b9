import { useEffect } from 'react';

import { useHasElapsed } from '@/hooks/useHasElapsed';

import type { TrackerResult } from './useHeadingTracker';
import { useHunt } from './useHuntStore';

const FIRST_POSE_TIMEOUT_MS = 3000;

/** In `manual` mode the user looks around by dragging. */
export type TrackingMode = 'starting' | 'sensors' | 'manual';

/** Feeds the poses of `tracker` to the hunt while the calling component is mounted. */
export function useSensorTracking(tracker: TrackerResult): TrackingMode {
  const setSensorPose = useHunt((state) => state.setSensorPose);
  const hasSensorPose = useHunt((state) => state.hasSensorPose);
  const hasTimedOut = useHasElapsed(FIRST_POSE_TIMEOUT_MS);

  useEffect(() => {
    if (tracker === 'pending' || tracker === 'unavailable') {
      return;
    }
    const subscription = tracker.subscribe(setSensorPose);
    return () => subscription.remove();
  }, [tracker, setSensorPose]);

  if (hasSensorPose) {
    return 'sensors';
  }
  return tracker === 'unavailable' || hasTimedOut ? 'manual' : 'starting';
}
