/** A square of letters. A cell's index is `row * size + column`. */
export interface Grid {
  size: number;
  letters: string[];
}

export interface Direction {
  rowStep: number;
  columnStep: number;
}

/** Right, down and the two diagonals to the right. */
export const WORD_DIRECTIONS: readonly Direction[] = [
  { rowStep: 0, columnStep: 1 },
  { rowStep: 1, columnStep: 0 },
  { rowStep: 1, columnStep: 1 },
  { rowStep: -1, columnStep: 1 },
];

/** Returns the indexes of `length` cells from `startIndex`, or `null` if they leave the grid. */
export function getLineCells(
  gridSize: number,
  startIndex: number,
  { rowStep, columnStep }: Direction,
  length: number,
): number[] | null {
  const endRow = Math.floor(startIndex / gridSize) + rowStep * (length - 1);
  const endColumn = (startIndex % gridSize) + columnStep * (length - 1);
  if (Math.min(endRow, endColumn) < 0 || Math.max(endRow, endColumn) >= gridSize) {
    return null;
  }
  const cells: number[] = [];
  for (let offset = 0; offset < length; offset += 1) {
    cells.push(startIndex + offset * (rowStep * gridSize + columnStep));
  }
  return cells;
}

/** Returns the cells from `startIndex` to `endIndex`, or `null` if no straight line joins them. */
export function getCellsBetween(
  gridSize: number,
  startIndex: number,
  endIndex: number,
): number[] | null {
  const rowOffset = Math.floor(endIndex / gridSize) - Math.floor(startIndex / gridSize);
  const columnOffset = (endIndex % gridSize) - (startIndex % gridSize);
  const direction = { rowStep: Math.sign(rowOffset), columnStep: Math.sign(columnOffset) };
  const length = Math.max(Math.abs(rowOffset), Math.abs(columnOffset)) + 1;
  const cells = getLineCells(gridSize, startIndex, direction, length);
  return cells?.at(-1) === endIndex ? cells : null;
}

export function readCells({ letters }: Grid, cells: readonly number[]): string {
  return cells.map((cell) => letters[cell]).join('');
}
