import { useIsFocused } from 'expo-router';
import { type RefObject, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/**
 * Returns a ref for a ScrollView and the `onLayout` handler of one of its direct children. The child
 * is scrolled to `topMarginDp` below the top edge, once per position, when the screen is focused.
 */
export function useScrollIntoView(
  topMarginDp: number,
): [RefObject<ScrollView | null>, (event: LayoutChangeEvent) => void] {
  const scrollRef = useRef<ScrollView>(null);
  const appliedOffset = useRef(0);
  const [targetY, setTargetY] = useState(0);
  const isFocused = useIsFocused();
  const offset = Math.max(0, targetY - topMarginDp);

  useEffect(() => {
    if (isFocused && offset !== appliedOffset.current) {
      appliedOffset.current = offset;
      scrollRef.current?.scrollTo({ y: offset, animated: false });
    }
  }, [isFocused, offset]);

  function handleTargetLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A view inside a hidden screen reports a zero size and position.
    if (layout.width > 0) {
      setTargetY(layout.y);
    }
  }

  return [scrollRef, handleTargetLayout];
}
