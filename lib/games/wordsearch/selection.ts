// These functions run on the UI thread. Points are in cell units, from the grid's top left corner.

import type { Point } from '@/lib/geometry';

interface Projection {
  stepX: number;
  stepY: number;
  /** Fractional while the finger is between two cell centres. */
  stepCount: number;
}

const DIRECTION_STEP_RAD = Math.PI / 4;

export function getCellCenter(gridSize: number, cellIndex: number): Point {
  'worklet';
  return { x: (cellIndex % gridSize) + 0.5, y: Math.floor(cellIndex / gridSize) + 0.5 };
}

export function findCellIndex(gridSize: number, { x, y }: Point): number | null {
  'worklet';
  const isInside = Math.min(x, y) >= 0 && Math.max(x, y) < gridSize;
  return isInside ? Math.floor(y) * gridSize + Math.floor(x) : null;
}

function countStepsToEdge(gridSize: number, centerCoordinate: number, step: number): number {
  'worklet';
  if (step === 0) {
    return gridSize;
  }
  return step > 0 ? gridSize - centerCoordinate - 0.5 : centerCoordinate - 0.5;
}

/** Projects `point` onto the nearest of the eight rays from cell `startIndex`, within the grid. */
function projectOntoRay(gridSize: number, startIndex: number, point: Point): Projection {
  'worklet';
  const start = getCellCenter(gridSize, startIndex);
  const offsetX = point.x - start.x;
  const offsetY = point.y - start.y;
  const angle = Math.round(Math.atan2(offsetY, offsetX) / DIRECTION_STEP_RAD) * DIRECTION_STEP_RAD;
  const stepX = Math.round(Math.cos(angle));
  const stepY = Math.round(Math.sin(angle));
  const stepCount = Math.min(
    (offsetX * stepX + offsetY * stepY) / (stepX * stepX + stepY * stepY),
    countStepsToEdge(gridSize, start.x, stepX),
    countStepsToEdge(gridSize, start.y, stepY),
  );
  return { stepX, stepY, stepCount };
}

/** Returns the point to which the selection is drawn while the finger is at `point`. */
export function snapSelectionEnd(gridSize: number, startIndex: number, point: Point): Point {
  'worklet';
  const start = getCellCenter(gridSize, startIndex);
  const { stepX, stepY, stepCount } = projectOntoRay(gridSize, startIndex, point);
  return { x: start.x + stepX * stepCount, y: start.y + stepY * stepCount };
}

/** Returns the last selected cell while the finger is at `point`. */
export function getSelectionEndIndex(gridSize: number, startIndex: number, point: Point): number {
  'worklet';
  const { stepX, stepY, stepCount } = projectOntoRay(gridSize, startIndex, point);
  return startIndex + Math.round(stepCount) * (stepY * gridSize + stepX);
}
