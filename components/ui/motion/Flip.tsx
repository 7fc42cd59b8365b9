import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { STANDARD_DURATION_MS } from '@/constants/motion';
import { useAppearance } from '@/hooks/useAppearance';

interface FlipProps {
  /** Shows `back` instead of `front`. */
  isFlipped: boolean;
  front: ReactNode;
  back: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface FaceProps {
  /** Rotation of the whole card: 0 shows the front and 1 the back. */
  halfTurns: SharedValue<number>;
  /** The value of `halfTurns` at which this face points at the user. */
  visibleAt: 0 | 1;
  isVisible: boolean;
  style: ViewStyle;
  children: ReactNode;
}

const PERSPECTIVE_DP = 1000;
const TIMING = { duration: STANDARD_DURATION_MS, reduceMotion: ReduceMotion.Never };

function Face({ halfTurns, visibleAt, isVisible, style, children }: FaceProps): ReactElement {
  const { isMotionReduced } = useAppearance();
  const animatedStyle = useAnimatedStyle(() => {
    const offset = halfTurns.get() - visibleAt;
    return {
      // Opacity hides the reverse side in both modes, so `backfaceVisibility` is not needed.
      opacity: isMotionReduced ? 1 - Math.abs(offset) : Number(Math.abs(offset) < 0.5),
      transform: [
        { perspective: PERSPECTIVE_DP },
        { rotateY: `${isMotionReduced ? 0 : offset * 180}deg` },
      ],
    };
  });
  return (
    <Animated.View
      aria-hidden={!isVisible}
      pointerEvents={isVisible ? 'auto' : 'none'}
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

/**
 * A two-sided card that rotates about its vertical axis, or cross-fades with Reduce Motion.
 * Its size comes from `style` or else from `front`. A face fills it with `flexGrow: 1`.
 */
export function Flip({ isFlipped, front, back, style }: FlipProps): ReactElement {
  const halfTurns = useSharedValue(Number(isFlipped));
  useEffect(() => {
    halfTurns.set(withTiming(Number(isFlipped), TIMING));
  }, [halfTurns, isFlipped]);

  return (
    // If this view were flattened, iOS would intersect the rotating faces with its siblings.
    <View collapsable={false} style={style}>
      <Face halfTurns={halfTurns} visibleAt={0} isVisible={!isFlipped} style={styles.front}>
        {front}
      </Face>
      <Face halfTurns={halfTurns} visibleAt={1} isVisible={isFlipped} style={styles.back}>
        {back}
      </Face>
    </View>
  );
}

const styles = StyleSheet.create({
  front: { flexGrow: 1, flexShrink: 1 },
  back: { ...StyleSheet.absoluteFill },
});
