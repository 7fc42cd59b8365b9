import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { CameraPose } from '@/lib/hunt/camera-pose';

import { useHuntStore } from './useHuntStore';

/** Mirrors the hunt's pose to the UI thread without rendering. */
export function useSharedPose(): SharedValue<CameraPose> {
  const store = useHuntStore();
  const pose = useSharedValue(store.getState().pose);
  useEffect(() => {
    const copyPose = (): void => pose.set(store.getState().pose);
    copyPose();
    return store.subscribe(copyPose);
  }, [store, pose]);
  return pose;
}
