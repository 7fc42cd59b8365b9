import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { PALETTES } from '@/constants/palette';

interface ReticleRingProps {
  radius: number;
  isLocked: boolean;
}

const OUTLINE_WIDTH_DP = 7;
const GAP_FRACTION = 0.22;

/** Four arcs, gold when locked. A dark outline keeps them visible against a white wall. */
export function ReticleRing({ radius, isLocked }: ReticleRingProps): ReactElement {
  const { scrim, rewardText, text } = PALETTES.dark;
  const size = 2 * radius + OUTLINE_WIDTH_DP;
  const quarterLength = (Math.PI * radius) / 2;
  const gapLength = quarterLength * GAP_FRACTION;
  const arcProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeLinecap: 'round',
    strokeDasharray: [quarterLength - gapLength, gapLength],
    strokeDashoffset: quarterLength - gapLength / 2,
  } as const;
  return (
    <Svg aria-hidden width={size} height={size}>
      <Circle {...arcProps} stroke={scrim} opacity={0.3} strokeWidth={OUTLINE_WIDTH_DP} />
      <Circle
        {...arcProps}
        stroke={isLocked ? rewardText : text}
        strokeWidth={isLocked ? 4.5 : 3}
      />
    </Svg>
  );
}
