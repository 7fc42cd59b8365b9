import { useCallback } from 'react';

import type { WordSearchAction } from '@/lib/games/wordsearch/definition';
import { getCellsBetween } from '@/lib/games/wordsearch/grid';
import { findCellIndex, getSelectionEndIndex } from '@/lib/games/wordsearch/selection';
import type { Point } from '@/lib/geometry';

import { useDragOrTaps, type DragOrTaps } from './useDragOrTaps';

export interface GridSelection extends DragOrTaps {
  /** The dragged line, or the tapped cell. Empty if nothing is selected. */
  selectedCells: number[];
}

/** Selects a line of a word-search grid by a drag or by a tap on each end. */
export function useGridSelection(
  gridSize: number,
  cellSize: number,
  dispatchAction: (action: WordSearchAction) => Promise<void>,
): GridSelection {
  function findSource({ x, y }: Point): number | null {
    'worklet';
    return findCellIndex(gridSize, { x: x / cellSize, y: y / cellSize });
  }

  function findTarget({ x, y }: Point, sourceIndex: number): number {
    'worklet';
    return getSelectionEndIndex(gridSize, sourceIndex, { x: x / cellSize, y: y / cellSize });
  }

  // Stable callbacks keep the memoised cells from rendering when the dragged line changes.
  const canDrop = useCallback(
    (startIndex: number, endIndex: number) =>
      getCellsBetween(gridSize, startIndex, endIndex) !== null,
    [gridSize],
  );
  const onDrop = useCallback(
    (startIndex: number, endIndex: number) =>
      dispatchAction({ type: 'select', startIndex, endIndex }),
    [dispatchAction],
  );

  const selection = useDragOrTaps({ findSource, findTarget, canDrop, onDrop });
  const startIndex = selection.drag?.sourceIndex ?? selection.tappedIndex;
  if (startIndex === null) {
    return { ...selection, selectedCells: [] };
  }
  const endIndex = selection.drag?.targetIndex ?? startIndex;
  return { ...selection, selectedCells: getCellsBetween(gridSize, startIndex, endIndex) ?? [] };
}
