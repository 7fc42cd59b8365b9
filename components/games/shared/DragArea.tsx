import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { EdgeOnlyBackGesture } from '@/components/navigation/EdgeOnlyBackGesture';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import type { Size } from '@/lib/geometry';

interface DragAreaProps {
  style?: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** Fills the free space and passes its size to a board that positions and hit-tests its items. */
export function DragArea({ style, children }: DragAreaProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View testID="drag-area" style={[styles.area, style]} onLayout={handleLayout}>
      <EdgeOnlyBackGesture />
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
