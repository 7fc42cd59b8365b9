import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SHORT_DURATION_MS, STANDARD_DURATION_MS } from '@/constants/motion';
import { useFeedback } from '@/hooks/useFeedback';
import type { Point } from '@/lib/geometry';

/** The board items (cards, cells or eras) at the two ends of a drag. */
export interface Drag {
  sourceIndex: number;
  targetIndex: number | null;
}

/** The shared values from which a board draws the drag on the UI thread. */
export interface DragMotion {
  /** The latest finger position. It outlives its drag, so that the return can be drawn. */
  pointer: SharedValue<(Drag & Point) | null>;
  /** 0 at rest and 1 while the dragged element is at the finger. */
  dragFraction: SharedValue<number>;
}

export interface BoardDragOptions {
  /** A worklet. `point` is relative to the view that has the gesture. */
  findSource: (point: Point) => number | null;
  /** A worklet. */
  findTarget: (point: Point, sourceIndex: number) => number | null;
  onDrop: (sourceIndex: number, targetIndex: number) => Promise<void>;
}

export interface BoardDrag {
  gesture: PanGesture;
  /** Changes when the target does, not on every move. */
  drag: Drag | null;
  motion: DragMotion;
}

/** Below the 10 dp at which the iOS back swipe would take a rightward drag. */
const ACTIVATION_DISTANCE_DP = 8;
const RETURN_SPRING = { duration: STANDARD_DURATION_MS, dampingRatio: 0.8 };

/** Tracks a one-finger drag from one item of a board to another. */
export function useBoardDrag({ findSource, findTarget, onDrop }: BoardDragOptions): BoardDrag {
  const playFeedback = useFeedback();
  const [drag, setDrag] = useState<Drag | null>(null);
  const touchedIndex = useSharedValue<number | null>(null);
  const pointer = useSharedValue<(Drag & Point) | null>(null);
  const dragFraction = useSharedValue(0);
  const isDragging = drag !== null;

  useEffect(() => {
    dragFraction.set(
      isDragging ? withTiming(1, { duration: SHORT_DURATION_MS }) : withSpring(0, RETURN_SPRING),
    );
  }, [isDragging, dragFraction]);

  function changeTarget(nextDrag: Drag): void {
    setDrag(nextDrag);
    if (nextDrag.targetIndex !== null) {
      playFeedback('selection');
    }
  }

  async function finishDrag(finalDrag: Drag): Promise<void> {
    setDrag(finalDrag);
    if (finalDrag.targetIndex !== null) {
      await onDrop(finalDrag.sourceIndex, finalDrag.targetIndex);
    }
    // Cleared in a later task, so that the release is not taken for a tap. A newer drag is kept.
    setTimeout(() => setDrag((current) => (current === finalDrag ? null : current)), 0);
  }

  function movePointer({ x, y }: Point): void {
    'worklet';
    const sourceIndex = touchedIndex.get();
    if (sourceIndex === null) {
      return;
    }
    const targetIndex = findTarget({ x, y }, sourceIndex);
    if (targetIndex !== pointer.get()?.targetIndex) {
      scheduleOnRN(changeTarget, { sourceIndex, targetIndex });
    }
    pointer.set({ sourceIndex, targetIndex, x, y });
  }

  const gesture = Gesture.Pan()
    .withTestId('board-drag')
    .maxPointers(1)
    .minDistance(ACTIVATION_DISTANCE_DP)
    .onTouchesDown(({ changedTouches }, stateManager) => {
      // An active pan cancels a press, so it must not start where nothing can be dragged.
      if (changedTouches.every((touch) => findSource(touch) === null)) {
        stateManager.fail();
      }
    })
    .onBegin((event) => touchedIndex.set(findSource(event)))
    .onStart((event) => {
      pointer.set(null);
      movePointer(event);
    })
    .onUpdate(movePointer)
    .onEnd((event, isReleased) => {
      const sourceIndex = touchedIndex.get();
      if (sourceIndex !== null) {
        const targetIndex = isReleased ? findTarget(event, sourceIndex) : null;
        scheduleOnRN(finishDrag, { sourceIndex, targetIndex });
      }
    });

  return { gesture, drag, motion: { pointer, dragFraction } };
}
