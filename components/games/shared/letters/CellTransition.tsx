import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { STANDARD_DURATION_MS } from '@/constants/motion';
import { useAppearance } from '@/hooks/useAppearance';
import { getFrameCenter, type Frame } from '@/lib/geometry';

interface CellTransitionProps {
  source: Frame;
  /** The frame of the parent, which the content fills. */
  target: Frame;
  children: ReactNode;
}

const TIMING = {
  duration: STANDARD_DURATION_MS,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

/** Moves its content from `source` to `target` when it mounts, or fades it in with Reduce Motion. */
export function CellTransition({ source, target, children }: CellTransitionProps): ReactElement {
  const { isMotionReduced } = useAppearance();
  // Kept from the first render, so that a later move does not redirect a running transition.
  const [{ offsetX, offsetY, extraScale }] = useState({
    offsetX: getFrameCenter(source).x - getFrameCenter(target).x,
    offsetY: getFrameCenter(source).y - getFrameCenter(target).y,
    extraScale: source.height / target.height - 1,
  });
  const remainingFraction = useSharedValue(1);
  useEffect(() => {
    remainingFraction.set(withTiming(0, TIMING));
  }, [remainingFraction]);

  const animatedStyle = useAnimatedStyle(() => {
    // The first frame's timestamp can precede the start time, which makes the easing overshoot.
    const distanceFraction = isMotionReduced ? 0 : Math.min(remainingFraction.get(), 1);
    return {
      opacity: isMotionReduced ? 1 - remainingFraction.get() : 1,
      transform: [
        { translateX: offsetX * distanceFraction },
        { translateY: offsetY * distanceFraction },
        { scale: 1 + extraScale * distanceFraction },
      ],
    };
  });
  return (
    <Animated.View pointerEvents="none" style={[styles.content, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
