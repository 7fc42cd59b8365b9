import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { PALETTES } from '@/constants/palette';

interface SparkBurstProps {
  size: number;
}

const SPARK_COUNT = 20;
const STAR_PATH = 'M0 -1 Q0.15 -0.15 1 0 Q0.15 0.15 0 1 Q-0.15 0.15 -1 0 Q-0.15 -0.15 0 -1 Z';

/** Two staggered rings of four-pointed stars. */
export function SparkBurst({ size }: SparkBurstProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      {Array.from({ length: SPARK_COUNT }, (_, index) => {
        const isOuter = index % 2 === 0;
        const placement = isOuter ? 'translate(44 0) scale(4)' : 'translate(34 0) scale(2.4)';
        return (
          <Path
            key={index}
            d={STAR_PATH}
            fill={isOuter ? PALETTES.dark.rewardText : PALETTES.dark.text}
            transform={`rotate(${(index * 360) / SPARK_COUNT}) ${placement}`}
          />
        );
      })}
    </Svg>
  );
}
