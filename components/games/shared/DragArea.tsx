import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import type { Size } from '@/lib/geometry';

interface DragAreaProps {
  style?: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** Since iOS 26, a rightward swipe that starts anywhere on the screen goes back by default. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** Fills the free space and passes its size to a board that positions and hit-tests its items. */
export function DragArea({ style, children }: DragAreaProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View testID="drag-area" style={[styles.area, style]} onLayout={handleLayout}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
