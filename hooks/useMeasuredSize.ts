import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/geometry';

/** Returns a view's size (`null` before its first layout) and the handler for its `onLayout`. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A view inside a hidden screen reports a zero size, which is not a usable measurement.
    if (width > 0) {
      setSize({ width, height });
    }
  }, []);
  return [size, handleLayout];
}
