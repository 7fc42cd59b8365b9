import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useAppearance } from '@/hooks/useAppearance';

interface ShakeProps extends ViewProps {
  /** The content shakes whenever this count changes to a positive value. */
  errorCount: number;
}

const OFFSETS_DP = [-9, 8, -6, 4, 0];
const STEP_DURATION_MS = 60;

/** Shakes its content sideways to mark a wrong answer, unless motion is reduced. */
export function Shake({ errorCount, style, ...viewProps }: ShakeProps): ReactElement {
  const { isMotionReduced } = useAppearance();
  const offset = useSharedValue(0);

  useEffect(() => {
    if (errorCount > 0 && !isMotionReduced) {
      const steps = OFFSETS_DP.map((target) => withTiming(target, { duration: STEP_DURATION_MS }));
      offset.set(withSequence(...steps));
    }
  }, [errorCount, isMotionReduced, offset]);

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
