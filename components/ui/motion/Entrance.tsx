import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { STANDARD_DURATION_MS } from '@/constants/motion';
import { useAppearance } from '@/hooks/useAppearance';

/** Initial vertical offset and scale of each effect. Every effect also fades in. */
const EFFECTS = {
  fade: { offsetDp: 0, scale: 1 },
  rise: { offsetDp: 16, scale: 1 },
  slide: { offsetDp: 160, scale: 1 },
  zoom: { offsetDp: 0, scale: 0.85 },
} as const;

interface EntranceProps extends ViewProps {
  effect?: keyof typeof EFFECTS;
  delayMs?: number;
}

/** Animates its content in when it mounts. With Reduce Motion, every effect is a fade. */
export function Entrance({
  effect = 'rise',
  delayMs = 0,
  style,
  ...viewProps
}: EntranceProps): ReactElement {
  const { isMotionReduced } = useAppearance();
  const { offsetDp, scale } = EFFECTS[isMotionReduced ? 'fade' : effect];
  const fraction = useSharedValue(0);

  useEffect(() => {
    const timing = {
      duration: STANDARD_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      reduceMotion: ReduceMotion.Never,
    };
    fraction.set(withDelay(delayMs, withTiming(1, timing), ReduceMotion.Never));
  }, [fraction, delayMs]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: fraction.get(),
    transform: [
      { translateY: offsetDp * (1 - fraction.get()) },
      { scale: scale + (1 - scale) * fraction.get() },
    ],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
