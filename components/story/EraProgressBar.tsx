import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/dimensions';
import { formatPercent } from '@/lib/progress/statistics';

interface EraProgressBarProps {
  /** In [0, 1]. */
  fraction: number;
}

export function EraProgressBar({ fraction }: EraProgressBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <ProgressBar
        fraction={fraction}
        label={t('story.eraProgress')}
        color={fraction === 1 ? 'primary' : 'reward'}
        style={styles.bar}
      />
      <AppText variant="captionBold" color="textMuted">
        {formatPercent(fraction)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
});
