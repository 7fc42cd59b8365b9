import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import type { DragMotion } from '@/hooks/games/useBoardDrag';
import { usePalette } from '@/hooks/useAppearance';
import { interpolatePoint, type Point } from '@/lib/geometry';

import { createCurvePath } from './connect-layout';

interface DraggedLineProps {
  motion: DragMotion;
  unansweredPorts: (Point | null)[];
}

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const HALO_RADIUS_DP = 20;
const HIDDEN_LINE = { start: { x: 0, y: 0 }, end: { x: 0, y: 0 }, fraction: 0 };

/** The line from the dragged card's port to the finger. It is redrawn without a React render. */
export function DraggedLine({
  motion: { pointer, dragFraction },
  unansweredPorts,
}: DraggedLineProps): ReactElement {
  const { secondary } = usePalette();
  const line = useDerivedValue(() => {
    const position = pointer.get();
    const start = position && unansweredPorts[position.sourceIndex];
    const fraction = dragFraction.get();
    return start && fraction > 0
      ? { start, end: interpolatePoint(start, position, fraction), fraction }
      : HIDDEN_LINE;
  });
  const pathProps = useAnimatedProps(() => {
    const { start, end, fraction } = line.get();
    return { d: createCurvePath(start, end), strokeOpacity: fraction > 0 ? 1 : 0 };
  });
  const haloProps = useAnimatedProps(() => {
    const { end, fraction } = line.get();
    return { cx: end.x, cy: end.y, r: HALO_RADIUS_DP * fraction };
  });
  return (
    <>
      <AnimatedCircle animatedProps={haloProps} fill={secondary} fillOpacity={0.25} />
      <AnimatedPath
        testID="dragged-line"
        animatedProps={pathProps}
        fill="none"
        stroke={secondary}
      />
    </>
  );
}
