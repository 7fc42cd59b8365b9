import { useCallback, useState } from 'react';

import { useFeedback } from '@/hooks/useFeedback';

import { type BoardDrag, type BoardDragOptions, useBoardDrag } from './useBoardDrag';
import { useRepeatedTapGuard } from './useRepeatedTapGuard';

interface DragOrTapsOptions extends BoardDragOptions {
  /** If false, the second tapped item replaces the first as the source. */
  canDrop: (sourceIndex: number, targetIndex: number) => boolean;
}

export interface DragOrTaps extends BoardDrag {
  /** The item that was tapped first and waits for its target. */
  tappedIndex: number | null;
  tapItem: (index: number) => void;
}

/** Extends `useBoardDrag` so that a tap on the source and a tap on the target are also a drop. */
export function useDragOrTaps({ canDrop, ...dragOptions }: DragOrTapsOptions): DragOrTaps {
  const { onDrop } = dragOptions;
  const playFeedback = useFeedback();
  const boardDrag = useBoardDrag(dragOptions);
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  const { guardedIndex, guardItem } = useRepeatedTapGuard();
  const isDragging = boardDrag.drag !== null;

  if (isDragging && tappedIndex !== null) {
    setTappedIndex(null);
  }

  const tapItem = useCallback(
    (index: number) => {
      if (isDragging || index === guardedIndex) {
        return;
      }
      playFeedback('selection');
      if (index === tappedIndex) {
        setTappedIndex(null);
      } else if (tappedIndex !== null && canDrop(tappedIndex, index)) {
        setTappedIndex(null);
        // The second touch of a double tap would make the target the source of the next drop.
        guardItem(index);
        void onDrop(tappedIndex, index);
      } else {
        setTappedIndex(index);
      }
    },
    [isDragging, tappedIndex, guardedIndex, guardItem, canDrop, onDrop, playFeedback],
  );

  return { ...boardDrag, tappedIndex, tapItem };
}
