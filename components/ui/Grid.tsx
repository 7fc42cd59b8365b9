import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';
import { useAppearance } from '@/hooks/useAppearance';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

interface GridProps {
  /** In dp at the default text size. It grows with large system text. */
  minColumnWidth: number;
  maxColumnCount: number;
  /** Returns the `GridCell` elements. */
  children: (columnCount: number) => ReactNode;
}

interface GridCellProps {
  columnCount: number;
  columnSpan?: number;
  children: ReactNode;
}

const GAP_DP = SPACING.md;

/** Text up to this scale fits a column of the minimum width. */
const TOLERATED_FONT_SCALE = 1.15;

/** Returns how many columns of `columnWidth` fit in `width`, clamped to [1, `maxColumnCount`]. */
export function getColumnCount(width: number, columnWidth: number, maxColumnCount: number): number {
  return Math.min(Math.max(Math.floor(width / columnWidth), 1), maxColumnCount);
}

/** A wrapping grid with as many equal columns as fit its measured width. */
export function Grid({ minColumnWidth, maxColumnCount, children }: GridProps): ReactElement {
  const window = useWindowDimensions();
  const { fontScale } = useAppearance();
  const [size, handleLayout] = useMeasuredSize();
  const columnPitch = minColumnWidth * Math.max(1, fontScale / TOLERATED_FONT_SCALE) + GAP_DP;
  return (
    <View style={styles.grid} onLayout={handleLayout}>
      {children(getColumnCount((size ?? window).width, columnPitch, maxColumnCount))}
    </View>
  );
}

export function GridCell({ columnCount, columnSpan = 1, children }: GridCellProps): ReactElement {
  // Rounded down to 0.01%, so that floating-point error cannot wrap the last cell of a row.
  const widthPercent = Math.floor((10_000 * columnSpan) / columnCount) / 100;
  return <View style={[styles.cell, { width: `${widthPercent}%` }]}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP_DP / 2 },
  cell: { padding: GAP_DP / 2 },
});
