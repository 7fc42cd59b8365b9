import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { STANDARD_DURATION_MS } from '@/constants/motion';
import { useAppearance } from '@/hooks/useAppearance';

const TIMING = { duration: STANDARD_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Returns a shared value that eases to each new `targetValue`, or jumps with Reduce Motion. */
export function useEasedValue(targetValue: number): SharedValue<number> {
  const { isMotionReduced } = useAppearance();
  const easedValue = useSharedValue(targetValue);
  useEffect(() => {
    easedValue.set(isMotionReduced ? targetValue : withTiming(targetValue, TIMING));
  }, [easedValue, targetValue, isMotionReduced]);
  return easedValue;
}
