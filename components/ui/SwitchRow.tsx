import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS } from '@/constants/dimensions';
import { SHORT_DURATION_MS } from '@/constants/motion';
import { createStyleHook } from '@/hooks/create-style-hook';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  disabled?: boolean;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_TRAVEL_DP = 20;

/** A row that toggles a boolean wherever it is pressed. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL_DP : 0, { duration: SHORT_DURATION_MS }) },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { width: 50, padding: 4, borderRadius: RADIUS.full, backgroundColor: palette.border },
  activeTrack: { backgroundColor: palette.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full, backgroundColor: palette.textMuted },
  activeThumb: { backgroundColor: palette.onPrimary },
}));
