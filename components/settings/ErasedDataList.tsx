import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useCorpus, useProgress } from '@/hooks/useProgress';
import { listErasedData } from '@/lib/profile/erased-data';
import type { ResetOptions } from '@/lib/progress/profile-rules';

interface ErasedDataListProps {
  options: ResetOptions;
}

/** Shows what a reset with `options` would delete. */
export function ErasedDataList({ options }: ErasedDataListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const corpus = useCorpus();
  const progress = useProgress((storedProgress) => storedProgress);
  return (
    <View style={styles.list}>
      <AppText role="heading" variant="overline" color="error">
        {t('settings.reset.listTitle')}
      </AppText>
      {listErasedData(progress, corpus, options).map(({ category, count }) => (
        <View key={category} accessible style={styles.row}>
          <AppText variant="caption" style={styles.category}>
            {t(`settings.reset.categories.${category}`)}
          </AppText>
          {count !== undefined && (
            <AppText variant="captionBold">{t('settings.reset.amount', { amount: count })}</AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  list: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: palette.errorContainer,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  category: { flex: 1 },
}));
