// These functions run on the UI thread. A worklet must be declared after the worklets it calls.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in board coordinates. It is also the style of an absolutely positioned view. */
export interface Frame extends Size {
  left: number;
  top: number;
}

export function getFrameCenter({ left, top, width, height }: Frame): Point {
  'worklet';
  return { x: left + width / 2, y: top + height / 2 };
}

/** Returns `from` at `fraction` 0 and `to` at `fraction` 1. */
export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  'worklet';
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns the index of the first frame that contains `point` when enlarged by `margin`. */
export function findFrameIndex(frames: Frame[], point: Point, margin: number): number | null {
  'worklet';
  const index = frames.findIndex(
    ({ left, top, width, height }) =>
      point.x >= left - margin &&
      point.x <= left + width + margin &&
      point.y >= top - margin &&
      point.y <= top + height + margin,
  );
  return index === -1 ? null : index;
}

/** Returns row `rowIndex` of `column`, divided into `rowCount` equal rows that are `gap` apart. */
export function getRowFrame(column: Frame, rowIndex: number, rowCount: number, gap: number): Frame {
  'worklet';
  const height = (column.height - gap * (rowCount - 1)) / rowCount;
  return { ...column, top: column.top + rowIndex * (height + gap), height };
}
