import { MIN_TOUCH_TARGET_DP } from '@/constants/dimensions';
import type { Frame, Size } from '@/lib/geometry';

interface GridOptions {
  cellCount: number;
  columnCount: number;
  maxCellWidth: number;
}

interface GridMetrics extends GridOptions, Size {
  cellSize: Size;
  gap: number;
}

/** Rows of equal cells. Cells are positioned absolutely, so rounding cannot wrap a row. */
export interface LetterGrid extends GridMetrics {
  top: number;
}

/** The word's slots, and below them the keys from which its letters come. */
export interface LetterLayout {
  slots: LetterGrid;
  keys: LetterGrid;
}

/** The gap as a fraction of the distance between two columns. */
const GAP_FRACTION = 0.11;
const CELL_HEIGHT_TO_WIDTH = 1.08;

/** Returns the metrics of the largest grid that fits in `bounds`. */
export function fitGrid(bounds: Size, options: GridOptions): GridMetrics {
  const { cellCount, columnCount, maxCellWidth } = options;
  const rowCount = Math.ceil(cellCount / columnCount);
  const gap = Math.round(Math.min(bounds.width / columnCount, maxCellWidth) * GAP_FRACTION);
  const divideLength = (length: number, count: number): number =>
    Math.floor((length - gap * (count - 1)) / count);

  const width = Math.min(divideLength(bounds.width, columnCount), maxCellWidth);
  const preferredHeight = Math.max(Math.round(width * CELL_HEIGHT_TO_WIDTH), MIN_TOUCH_TARGET_DP);
  const height = Math.min(divideLength(bounds.height, rowCount), preferredHeight);
  return {
    ...options,
    cellSize: { width, height },
    gap,
    width: bounds.width,
    height: rowCount * (height + gap) - gap,
  };
}

/** Returns the frame of the cell at `index`. Every row, including a short last one, is centred. */
export function getCellFrame(grid: LetterGrid, index: number): Frame {
  const { cellCount, columnCount, cellSize, gap } = grid;
  const rowIndex = Math.floor(index / columnCount);
  const rowCellCount = Math.min(columnCount, cellCount - rowIndex * columnCount);
  const rowWidth = rowCellCount * (cellSize.width + gap) - gap;
  return {
    ...cellSize,
    left: (grid.width - rowWidth) / 2 + (index % columnCount) * (cellSize.width + gap),
    top: grid.top + rowIndex * (cellSize.height + gap),
  };
}
