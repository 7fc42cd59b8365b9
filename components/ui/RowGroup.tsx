import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';

import { Card } from './Card';

interface RowGroupProps {
  children: ReactNode;
}

/** A card that draws a divider between its children. It grows to fill its column. */
export function RowGroup({ children }: RowGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.map(children, (child, index) => (
        <View style={[styles.row, index > 0 && styles.divider]}>{child}</View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { flexGrow: 1, paddingVertical: SPACING.xs },
  row: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xs },
  divider: { borderTopWidth: 1, borderColor: palette.border },
}));
