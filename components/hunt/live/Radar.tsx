import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useHunt } from '@/hooks/hunt/useHuntStore';
import { usePalette } from '@/hooks/useAppearance';
import { useWindowClass } from '@/hooks/useWindowClass';
import { type CameraPose, getCameraDirection, toUnitVector } from '@/lib/hunt/camera-pose';
import { getHorizontalFieldOfView } from '@/lib/hunt/projection';

interface RadarProps {
  pose: SharedValue<CameraPose>;
}

const VIEW_BOX = '-50 -50 100 100';
const OUTER_RADIUS = 50;
const HORIZON_RADIUS = 34;
/** Separates the dots of two cards that share a heading. */
const RADIUS_PER_ELEVATION_DEG = 0.3;

function getRadarPoint(headingDeg: number, radius: number): { cx: number; cy: number } {
  const { x, y } = toUnitVector({ headingDeg, elevationDeg: 0 });
  return { cx: x * radius, cy: -y * radius };
}

/** The room from above, with the camera's field of view at the top and a dot for each card. */
export function Radar({ pose }: RadarProps): ReactElement {
  const { scrim, text, rewardText } = usePalette();
  const cards = useHunt((state) => state.remainingCards);
  const { isTablet, isCompactHeight } = useWindowClass();
  const phoneSize = isCompactHeight ? 84 : 104;
  const size = isTablet ? 140 : phoneSize;
  const { cx, cy } = getRadarPoint(
    getHorizontalFieldOfView(useWindowDimensions()) / 2,
    OUTER_RADIUS,
  );
  const sectorPath = `M0 0 L${-cx} ${cy} A${OUTER_RADIUS} ${OUTER_RADIUS} 0 0 1 ${cx} ${cy} Z`;
  const headingStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-getCameraDirection(pose.get()).headingDeg}deg` }],
  }));

  return (
    <View aria-hidden pointerEvents="none">
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Circle r={OUTER_RADIUS} fill={scrim} />
        <Path d={sectorPath} fill={text} opacity={0.26} />
        <Circle r={HORIZON_RADIUS} fill="none" stroke={text} opacity={0.25} />
        <Circle r={3.5} fill={text} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, headingStyle]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          {cards.map(({ wordId, direction: { headingDeg, elevationDeg } }) => (
            <Circle
              key={wordId}
              {...getRadarPoint(
                headingDeg,
                HORIZON_RADIUS + elevationDeg * RADIUS_PER_ELEVATION_DEG,
              )}
              r={4}
              fill={rewardText}
            />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}
