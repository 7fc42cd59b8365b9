import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CenteredLayer } from '@/components/hunt/CenteredLayer';
import { HuntCardFace } from '@/components/hunt/HuntCardFace';
import { MIN_TOUCH_TARGET_DP } from '@/constants/dimensions';
import { LONG_DURATION_MS } from '@/constants/motion';
import { useSceneGeometry } from '@/hooks/hunt/useSceneGeometry';
import { useAppearance } from '@/hooks/useAppearance';
import type { CameraPose } from '@/lib/hunt/camera-pose';
import type { HuntCard } from '@/lib/hunt/placement';
import { getCardOffset } from '@/lib/hunt/projection';

import { SparkBurst } from './SparkBurst';

interface CollectEffectProps {
  card: HuntCard;
  pose: SharedValue<CameraPose>;
}

const TIMING = {
  duration: LONG_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
/** The fraction of the duration for which the card grows before it leaves. */
const EXIT_START_FRACTION = 0.35;

/** The collected `card` grows in a burst of sparks and flies to the counter, or only fades. */
export function CollectEffect({ card, pose }: CollectEffectProps): ReactElement {
  const { isMotionReduced } = useAppearance();
  const { focalLength, cardScale, reticleRadius } = useSceneGeometry();
  const counterY = useSafeAreaInsets().top + MIN_TOUCH_TARGET_DP - useWindowDimensions().height / 2;
  const timeFraction = useSharedValue(0);
  const origin = useDerivedValue(() => getCardOffset(card.direction, pose.get(), focalLength));

  useEffect(() => {
    timeFraction.set(withTiming(1, TIMING));
  }, [timeFraction]);

  const burstStyle = useAnimatedStyle(() => ({
    opacity: interpolate(timeFraction.get(), [0, 0.5, 1], [1, 1, 0]),
    transform: [
      { translateX: origin.get().x },
      { translateY: origin.get().y },
      { scale: 1 - 0.7 * (1 - timeFraction.get()) ** 3 },
    ],
  }));
  const cardStyle = useAnimatedStyle(() => {
    const motionFraction = isMotionReduced ? 0 : timeFraction.get();
    const exitFraction = interpolate(motionFraction, [0, EXIT_START_FRACTION, 1], [0, 0, 1]) ** 2;
    return {
      opacity: 1 - timeFraction.get() ** 6,
      transform: [
        { translateX: interpolate(exitFraction, [0, 1], [origin.get().x, 0]) },
        { translateY: interpolate(exitFraction, [0, 1], [origin.get().y, counterY]) },
        {
          scale:
            cardScale * interpolate(motionFraction, [0, EXIT_START_FRACTION, 1], [1, 1.25, 0.2]),
        },
      ],
    };
  });

  return (
    <CenteredLayer aria-hidden>
      {!isMotionReduced && (
        <Animated.View style={[styles.burst, burstStyle]}>
          <SparkBurst size={3.4 * reticleRadius} />
        </Animated.View>
      )}
      <Animated.View style={cardStyle}>
        <HuntCardFace wordId={card.wordId} isGlowing />
      </Animated.View>
    </CenteredLayer>
  );
}

const styles = StyleSheet.create({ burst: { position: 'absolute' } });
