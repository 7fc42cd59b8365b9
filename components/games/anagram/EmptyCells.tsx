import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCellFrame, type LetterGrid } from '@/components/games/shared/letters/letter-grid';
import { RADIUS } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';

interface EmptyCellsProps {
  grid: LetterGrid;
  variant: 'outlined' | 'filled';
}

/** The background of each cell of `grid`, visible while no tile covers it. */
export function EmptyCells({ grid, variant }: EmptyCellsProps): ReactElement[] {
  const styles = useStyles();
  return Array.from({ length: grid.cellCount }, (_value, index) => (
    <View key={index} style={[styles.cell, styles[variant], getCellFrame(grid, index)]} />
  ));
}

const useStyles = createStyleHook((palette) => ({
  cell: { position: 'absolute', borderRadius: RADIUS.key },
  outlined: { borderWidth: 2, borderStyle: 'dashed', borderColor: palette.panelBorder },
  filled: { opacity: 0.7, backgroundColor: palette.border },
}));
