import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { SHORT_DURATION_MS, STANDARD_DURATION_MS } from '@/constants/motion';
import { useAppearance } from '@/hooks/useAppearance';

interface LetterBounceProps {
  isSolved: boolean;
  slotIndex: number;
  children: ReactNode;
}

const HEIGHT_DP = 10;
const DELAY_PER_SLOT_MS = 45;

/** Bounces a letter of a solved word once, staggered by `slotIndex`, unless motion is reduced. */
export function LetterBounce({ isSolved, slotIndex, children }: LetterBounceProps): ReactElement {
  const { isMotionReduced } = useAppearance();
  const offset = useSharedValue(0);

  useEffect(() => {
    if (isSolved && !isMotionReduced) {
      const bounce = withSequence(
        withTiming(-HEIGHT_DP, { duration: SHORT_DURATION_MS }),
        withTiming(0, { duration: 2 * SHORT_DURATION_MS }),
      );
      offset.set(withDelay(STANDARD_DURATION_MS + slotIndex * DELAY_PER_SLOT_MS, bounce));
    }
  }, [isSolved, isMotionReduced, slotIndex, offset]);

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>;
}
