import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatTile } from '@/components/ui/StatTile';
import { SPACING } from '@/constants/dimensions';
import { useAppearance } from '@/hooks/useAppearance';
import { useCorpus, useProgress } from '@/hooks/useProgress';
import { getProgressTotals } from '@/lib/profile/progress-totals';
import { formatPercent, getOverallAccuracy } from '@/lib/progress/statistics';

const MIN_PAIR_WIDTH_DP = 150;

/** Four totals in one row, or in two rows of two when their captions would not fit. */
export function TotalTiles(): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useAppearance();
  const corpus = useCorpus();
  const words = useProgress((progress) => progress.words);
  const chapters = useProgress((progress) => progress.chapters);
  const accuracy = useProgress((progress) => getOverallAccuracy(progress.gameStats));
  const totals = getProgressTotals({ words, chapters }, corpus);
  const pairStyle = [styles.pair, { flexBasis: MIN_PAIR_WIDTH_DP * fontScale }];
  return (
    <View style={styles.grid}>
      <View style={pairStyle}>
        <StatTile value={formatPercent(accuracy)} caption={t('profile.accuracy')} color="primary" />
        <StatTile value={String(totals.collectedCount)} caption={t('profile.collected')} />
      </View>
      <View style={pairStyle}>
        <StatTile value={String(totals.learnedCount)} caption={t('profile.learned')} />
        <StatTile
          value={String(totals.doneChapterCount)}
          caption={t('profile.chapters', { count: totals.doneChapterCount })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  pair: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', gap: SPACING.sm },
});
