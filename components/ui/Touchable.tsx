import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { SHORT_DURATION_MS } from '@/constants/motion';
import { useAppearance } from '@/hooks/useAppearance';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  children?: ReactNode;
  /** Must not set `opacity` or `transform`, which the press effect controls. */
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control. It shrinks on press-in, or dims if motion is reduced. */
export function Touchable({
  style,
  pressedScale = 0.97,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  const { isMotionReduced } = useAppearance();
  const pressFraction = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressFraction.get() * (isMotionReduced ? 0.35 : 0.1),
    transform: [{ scale: isMotionReduced ? 1 : 1 - pressFraction.get() * (1 - pressedScale) }],
  }));
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => pressFraction.set(1)}
      onPressOut={() => pressFraction.set(withTiming(0, { duration: SHORT_DURATION_MS }))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
