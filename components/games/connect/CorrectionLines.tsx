import { useEffect, type ReactElement } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import { STANDARD_DURATION_MS } from '@/constants/motion';
import { useAppearance, usePalette } from '@/hooks/useAppearance';
import { interpolatePoint, type Point } from '@/lib/geometry';

import { createCurvePath } from './connect-layout';

interface TransitionLineProps extends Pick<PathProps, 'strokeDasharray'> {
  from: Point;
  to: Point;
  /** 1 extends the line from nothing, 0 retracts it from its full length. */
  finalFraction: 0 | 1;
  delayMs: number;
}

interface CorrectionLinesProps {
  wordPort: Point;
  chosenPort: Point;
  correctPort: Point;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

function TransitionLine({
  from,
  to,
  finalFraction,
  delayMs,
  strokeDasharray,
}: TransitionLineProps): ReactElement {
  const { isMotionReduced } = useAppearance();
  const palette = usePalette();
  const fraction = useSharedValue(1 - finalFraction);

  useEffect(() => {
    const timing = { duration: STANDARD_DURATION_MS, reduceMotion: ReduceMotion.Never };
    fraction.set(withDelay(delayMs, withTiming(finalFraction, timing), ReduceMotion.Never));
  }, [fraction, finalFraction, delayMs]);

  const animatedProps = useAnimatedProps(() => ({
    d: createCurvePath(from, isMotionReduced ? to : interpolatePoint(from, to, fraction.get())),
    strokeOpacity: isMotionReduced ? fraction.get() : 1,
  }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      stroke={palette.error}
      strokeDasharray={strokeDasharray}
    />
  );
}

/** Retracts a wrong line, then draws a dotted one to the correct meaning. */
export function CorrectionLines({
  wordPort,
  chosenPort,
  correctPort,
}: CorrectionLinesProps): ReactElement {
  return (
    <>
      <TransitionLine
        from={wordPort}
        to={chosenPort}
        finalFraction={0}
        delayMs={STANDARD_DURATION_MS}
      />
      <TransitionLine
        from={wordPort}
        to={correctPort}
        finalFraction={1}
        delayMs={2 * STANDARD_DURATION_MS}
        strokeDasharray={[1, 8]}
      />
    </>
  );
}
