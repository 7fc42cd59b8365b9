import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS } from '@/constants/dimensions';
import { STANDARD_DURATION_MS } from '@/constants/motion';
import type { ColorToken } from '@/constants/palette';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';

interface ProgressBarProps {
  /** In [0, 1]. */
  fraction: number;
  /** Spoken by the screen reader. */
  label: string;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  fraction,
  label,
  color = 'reward',
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: STANDARD_DURATION_MS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: palette[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.full,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADIUS.full },
}));
