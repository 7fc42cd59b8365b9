import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/dimensions';
import type { ColorToken } from '@/constants/palette';

import { AppText } from './AppText';
import { Card } from './Card';

interface StatTileProps {
  value: string;
  caption: string;
  color?: ColorToken;
  /** Drawn instead of `value`, which the screen reader still speaks. */
  children?: ReactNode;
}

/** One figure with its caption. Tiles share a row equally. */
export function StatTile({
  value,
  caption,
  color = 'text',
  children,
}: StatTileProps): ReactElement {
  return (
    <Card accessible aria-label={`${value} ${caption}`} style={styles.tile}>
      <AppText
        variant="heading"
        color={color}
        isCentered
        maxFontSizeMultiplier={1.3}
        style={styles.value}
      >
        {children ?? value}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  value: { fontSize: 22, lineHeight: 30 },
});
