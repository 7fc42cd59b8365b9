import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { SPACING } from '@/constants/dimensions';
import { useProgress } from '@/hooks/useProgress';
import { useToday } from '@/hooks/useToday';
import { getAnswerCount, getDayStreak } from '@/lib/progress/statistics';

export function StreakCard(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const activity = useProgress((progress) => progress.activity);
  const dayCount = getDayStreak(activity, today);
  const hasAnswerToday = getAnswerCount(activity, today) > 0;
  return (
    <Card style={styles.card}>
      {dayCount === 0 ? (
        <InfoRow
          icon={Flame}
          tone="neutral"
          title={t('profile.streak.emptyTitle')}
          text={t('profile.streak.emptyHint')}
        />
      ) : (
        <InfoRow
          icon={Flame}
          tone="error"
          title={t('profile.streak.title', { count: dayCount })}
          text={t(hasAnswerToday ? 'profile.streak.extendedHint' : 'profile.streak.pendingHint')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
