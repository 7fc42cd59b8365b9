import type { ViewStyle } from 'react-native';

import type { WindowClass } from '@/hooks/useWindowClass';
import { interpolatePoint, type Point, type Size } from '@/lib/geometry';

/** Border and padding between the edge of the grid's card and its cells. */
export const GRID_INSET_DP = 3;

/** The least height that the note, the word list and the reveal button need in portrait. */
const CONTROLS_HEIGHTS_DP = { compact: 200, phone: 256, tablet: 420 };
const MAX_LANDSCAPE_WIDTH_FRACTION = 0.645;
const CAPSULE_THICKNESS_FRACTION = 0.8;

/** Returns the largest whole cell size at which the grid and its controls fit the measured area. */
export function getCellSize(
  { width, height }: Size,
  gridSize: number,
  { isLandscape, isTablet, isCompactHeight }: WindowClass,
): number {
  const phoneClass = isCompactHeight ? 'compact' : 'phone';
  const cardSize = isLandscape
    ? Math.min(height, width * MAX_LANDSCAPE_WIDTH_FRACTION)
    : Math.min(width, height - CONTROLS_HEIGHTS_DP[isTablet ? 'tablet' : phoneClass]);
  return Math.floor((cardSize - 2 * GRID_INSET_DP) / gridSize);
}

/** Returns the style of a capsule that covers the line between two points given in cell units. */
export function getCapsuleStyle(start: Point, end: Point, cellSize: number): ViewStyle {
  'worklet';
  const center = interpolatePoint(start, end, 0.5);
  const height = cellSize * CAPSULE_THICKNESS_FRACTION;
  const width = Math.hypot(end.x - start.x, end.y - start.y) * cellSize + height;
  return {
    left: center.x * cellSize - width / 2,
    top: center.y * cellSize - height / 2,
    width,
    height,
    transform: [{ rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` }],
  };
}
