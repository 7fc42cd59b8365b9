import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/dimensions';
import type { EraId } from '@/lib/corpus/types';

import { Card } from './Card';
import { EraIllustration } from './EraIllustration';

interface IllustratedCardProps extends ViewProps {
  eraId: EraId;
}

/** A card with an era's illustration beside its content. */
export function IllustratedCard({
  eraId,
  style,
  children,
  ...viewProps
}: IllustratedCardProps): ReactElement {
  return (
    <Card style={[styles.card, style]} {...viewProps}>
      <EraIllustration eraId={eraId} style={styles.illustration} />
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 72, flexDirection: 'row', padding: 0 },
  illustration: { width: '32%', maxWidth: 160 },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
