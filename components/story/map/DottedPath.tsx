import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/useAppearance';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useWindowClass } from '@/hooks/useWindowClass';

interface DottedPathProps {
  direction: 'left' | 'right';
  /** Whether the user has reached the card below the path. */
  isUnlocked: boolean;
}

const DOT_SIZE_DP = 5;
const DOT_PITCH_DP = 11;
/** Distance of each end from its side, as a fraction of the width. */
const END_INSET_FRACTION = 0.26;

/** The curve that joins two cards of the era map. */
export function DottedPath({ direction, isUnlocked }: DottedPathProps): ReactElement {
  const palette = usePalette();
  const height = useWindowClass().isTablet ? 44 : 36;
  const [size, handleLayout] = useMeasuredSize();
  const width = size?.width ?? 0;
  const startX = width * (direction === 'right' ? END_INSET_FRACTION : 1 - END_INSET_FRACTION);
  const endX = width - startX;
  const startY = DOT_SIZE_DP;
  const endY = height - DOT_SIZE_DP / 2;
  return (
    <View aria-hidden onLayout={handleLayout} style={{ height }}>
      <Svg width="100%" height={height}>
        <Path
          d={`M ${startX} ${startY} C ${startX} ${endY} ${endX} ${startY} ${endX} ${endY}`}
          fill="none"
          stroke={isUnlocked ? palette.primary : palette.panelBorder}
          strokeWidth={DOT_SIZE_DP}
          strokeLinecap="round"
          strokeDasharray={[0.1, DOT_PITCH_DP]}
        />
      </Svg>
    </View>
  );
}
