import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';
import { useAppearance } from '@/hooks/useAppearance';

interface ColumnPairProps {
  first: ReactNode;
  second: ReactNode;
}

const MIN_COLUMN_WIDTH_DP = 300;

/** In a parent of at most this width, the columns always stack. */
export const STACKED_WIDTH_DP = 2 * MIN_COLUMN_WIDTH_DP;

/** Two columns of equal width. They stack when the parent is too narrow for the text size. */
export function ColumnPair({ first, second }: ColumnPairProps): ReactElement {
  const { fontScale } = useAppearance();
  const columnStyle = [styles.column, { flexBasis: MIN_COLUMN_WIDTH_DP * fontScale }];
  return (
    <View style={styles.row}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, maxWidth: '100%', gap: SPACING.md },
});
