import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/dimensions';

interface ChartCardProps {
  title: string;
  unit?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChartCard({ title, unit, style, children }: ChartCardProps): ReactElement {
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyBold" style={styles.title}>
          {title}
        </AppText>
        {unit !== undefined && (
          <AppText variant="caption" color="textMuted">
            {unit}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexGrow: 1 },
});
