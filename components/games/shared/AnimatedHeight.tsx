import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEasedValue } from '@/hooks/games/useEasedValue';

interface AnimatedHeightProps {
  height: number;
  children?: ReactNode;
}

/** A view that eases to each new `height` and clips its content. */
export function AnimatedHeight({ height, children }: AnimatedHeightProps): ReactElement {
  const easedHeight = useEasedValue(height);
  const animatedStyle = useAnimatedStyle(() => ({ height: easedHeight.get() }));
  return <Animated.View style={[styles.frame, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
