import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import { formatEraYears } from '@/lib/corpus/era-years';
import type { Era } from '@/lib/corpus/types';

interface EraHeadingProps {
  era: Era;
  isLarge?: boolean;
}

/** An era's title, years and subtitle. */
export function EraHeading({ era, isLarge = false }: EraHeadingProps): ReactElement {
  const language = useLanguage();
  return (
    <View>
      <View style={styles.row}>
        <AppText role="heading" variant={isLarge ? 'title' : 'heading'} style={styles.title}>
          {era.title[language]}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatEraYears(era)}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {era.subtitle[language]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
