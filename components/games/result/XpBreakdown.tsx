import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/dimensions';
import type { SessionSummary } from '@/lib/games/session-summary';
import { XP_REWARDS } from '@/lib/progress/xp';

interface XpBreakdownProps {
  summary: SessionSummary;
}

/** Lists each cause of the XP that the session paid. */
export function XpBreakdown({ summary }: XpBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const lines = [
    { label: t('result.xp.answers'), xp: summary.session.correct * XP_REWARDS.correctAnswer },
    { label: t('result.xp.finish'), xp: XP_REWARDS.finishedGame },
    { label: t('result.xp.chapter'), xp: summary.completedChapterId ? XP_REWARDS.chapterDone : 0 },
  ].filter(({ xp }) => xp > 0);
  return (
    <Card style={styles.card}>
      {lines.map(({ label, xp }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${t('common.xpGain', { xp })}`}
          style={styles.line}
        >
          <AppText variant="caption" color="textMuted" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="captionBold" color="rewardText">{`+${xp}`}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
});
