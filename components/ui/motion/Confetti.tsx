import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { ColorToken } from '@/constants/palette';
import { useAppearance, usePalette } from '@/hooks/useAppearance';
import { createSeededRandom } from '@/lib/random';

/** Distances are fractions of the window size. */
interface Particle {
  color: ColorToken;
  horizontalDistance: number;
  riseDistance: number;
  fallDistance: number;
  rotationDeg: number;
}

const DURATION_MS = 2800;
const PARTICLES_PER_COLOR = 11;
const COLORS: ColorToken[] = ['reward', 'primary', 'secondary', 'error'];

const random = createSeededRandom(1);
const PARTICLES: Particle[] = COLORS.flatMap((color) =>
  Array.from({ length: PARTICLES_PER_COLOR }, () => ({
    color,
    horizontalDistance: random() - 0.5,
    riseDistance: random() * 0.3,
    fallDistance: 0.4 + random() * 0.4,
    rotationDeg: (random() - 0.5) * 1600,
  })),
);

interface ConfettiParticleProps {
  particle: Particle;
  timeFraction: SharedValue<number>;
}

function ConfettiParticle({ particle, timeFraction }: ConfettiParticleProps): ReactElement {
  const backgroundColor = usePalette()[particle.color];
  const { width, height } = useWindowDimensions();
  const animatedStyle = useAnimatedStyle(() => {
    const time = timeFraction.get();
    const spread = 1 - (1 - time) ** 6;
    return {
      opacity: Math.min(1, time * 40, (1 - time) * 4),
      transform: [
        { translateX: width * particle.horizontalDistance * spread },
        {
          translateY: height * (particle.fallDistance * time ** 2 - particle.riseDistance * spread),
        },
        { rotate: `${particle.rotationDeg * time}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.particle, { backgroundColor }, animatedStyle]} />;
}

/** One burst of confetti over its parent when it mounts. Nothing is drawn if motion is reduced. */
export function Confetti(): ReactElement | null {
  const { isMotionReduced } = useAppearance();
  const timeFraction = useSharedValue(0);
  useEffect(() => {
    timeFraction.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [timeFraction]);

  if (isMotionReduced) {
    return null;
  }
  return (
    <View aria-hidden pointerEvents="none" style={styles.container}>
      {PARTICLES.map((particle, index) => (
        <ConfettiParticle key={index} particle={particle} timeFraction={timeFraction} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  particle: {
    position: 'absolute',
    top: '24%',
    left: '50%',
    width: 7,
    height: 12,
    borderRadius: 2,
  },
});
