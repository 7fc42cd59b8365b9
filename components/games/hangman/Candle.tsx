import { type ComponentProps, memo, type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useAppearance, usePalette } from '@/hooks/useAppearance';

interface CandleProps {
  isLit: boolean;
  width: number;
  /** Shifts the flicker, in radians, so that neighbouring flames do not move in step. */
  phaseOffset: number;
}

interface LayerProps {
  style?: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
}

const COLORS = {
  glow: '#F6C453',
  flame: '#F0961E',
  flameCore: '#FFE9A8',
  wax: '#F0C765',
  waxHighlight: '#FAE2A0',
  holder: '#9C6636',
  holderRim: '#B9824B',
};
const FLICKER_TIMING = { duration: 5200, easing: Easing.linear };
const EXTINGUISH_TIMING = {
  duration: 1400,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};

/** Returns an angle, in radians, that turns continuously while `isRunning`. */
function useFlickerPhase(isRunning: boolean): SharedValue<number> {
  const phase = useSharedValue(0);
  useEffect(() => {
    if (isRunning) {
      phase.set(withRepeat(withTiming(phase.get() + 2 * Math.PI, FLICKER_TIMING), -1));
    }
    return () => cancelAnimation(phase);
  }, [isRunning, phase]);
  return phase;
}

/** One part of the drawing. Its transform origin is the tip of the wick. */
function Layer({ style, children }: LayerProps): ReactElement {
  return (
    <Animated.View style={[styles.layer, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 40 80">
        {children}
      </Svg>
    </Animated.View>
  );
}

/** A candle with a flickering flame, which turns into smoke when `isLit` becomes false. */
export const Candle = memo(function Candle({
  isLit,
  width,
  phaseOffset,
}: CandleProps): ReactElement {
  const palette = usePalette();
  const { isMotionReduced } = useAppearance();
  const phase = useFlickerPhase(isLit && !isMotionReduced);
  const extinguishFraction = useSharedValue(Number(!isLit));
  useEffect(() => {
    extinguishFraction.set(withTiming(Number(!isLit), EXTINGUISH_TIMING));
  }, [isLit, extinguishFraction]);

  const flameStyle = useAnimatedStyle(() => {
    const opacity = interpolate(extinguishFraction.get(), [0, 0.35], [1, 0], 'clamp');
    const scale = isMotionReduced ? 1 : 0.3 + 0.7 * opacity;
    const angle = phase.get() + phaseOffset;
    // Integer frequencies keep the motion continuous when the phase wraps around.
    const swayDeg = 3.5 * Math.sin(3 * angle) + 1.5 * Math.sin(8 * angle);
    const stretch = 0.05 * Math.sin(5 * angle) + 0.03 * Math.sin(13 * angle);
    return {
      opacity,
      transform: [
        { rotate: `${swayDeg + 50 * (1 - scale)}deg` },
        { scaleX: scale - stretch / 2 },
        { scaleY: scale + stretch },
      ],
    };
  });
  const smokeStyle = useAnimatedStyle(() => {
    const riseFraction = isMotionReduced ? 1 : extinguishFraction.get();
    return {
      opacity: interpolate(extinguishFraction.get(), [0, 0.2, 0.55, 1], [0, 0, 1, 0.45]),
      transform: [
        { rotate: `${10 * Math.sin(2 * Math.PI * riseFraction)}deg` },
        { scale: 0.2 + 0.8 * riseFraction },
      ],
    };
  });

  return (
    <View style={{ width, height: 2 * width }}>
      <Layer style={flameStyle}>
        <Circle cx={20} cy={22} r={18} fill={COLORS.glow} opacity={0.16} />
        <Circle cx={20} cy={22} r={12.5} fill={COLORS.glow} opacity={0.2} />
        <Path d="M20 7c3 6 7 11 7 17a7 7.5 0 0 1-14 0c0-6 4-11 7-17z" fill={COLORS.flame} />
        <Path
          d="M20 18c1.4 3 3.2 5 3.2 8a3.2 3.6 0 0 1-6.4 0c0-3 1.8-5 3.2-8z"
          fill={COLORS.flameCore}
        />
      </Layer>
      <Layer style={smokeStyle}>
        <Path
          d="M20 27c-6-5 5-8 1-13s-3-6 0-10M25 19c3-3 0-4 2-8"
          fill="none"
          stroke={palette.textMuted}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Layer>
      <Layer>
        <Rect x={19.1} y={29} width={1.8} height={8} rx={0.9} fill={palette.textMuted} />
        <Rect
          x={13}
          y={36}
          width={14}
          height={37}
          rx={3}
          fill={isLit ? COLORS.wax : palette.border}
        />
        <Path
          d="M13 39q0-3 3-3h8q3 0 3 3v4a1.7 1.7 0 0 1-3.4 0v-1a2.3 2.3 0 0 0-4.6 0v6a1.8 1.8 0 0 1-3.6 0v-5q0-2-2.4-2z"
          fill={isLit ? COLORS.waxHighlight : palette.panelBorder}
        />
        <Path d="M6 72h28q-1 8-9 8H15q-8 0-9-8z" fill={COLORS.holder} />
        <Rect x={4.5} y={71} width={31} height={3} rx={1.5} fill={COLORS.holderRim} />
      </Layer>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, transformOrigin: '50% 39%' },
});
