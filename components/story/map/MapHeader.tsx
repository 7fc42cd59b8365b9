import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Wordmark } from '@/components/ui/Wordmark';
import { SPACING } from '@/constants/dimensions';
import { useProgress } from '@/hooks/useProgress';
import { useToday } from '@/hooks/useToday';
import { useWindowClass } from '@/hooks/useWindowClass';
import { getDayStreak } from '@/lib/progress/statistics';

/** The wordmark with the day streak and the level. */
export function MapHeader(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useWindowClass();
  const today = useToday();
  const level = useProgress((progress) => progress.profile.level);
  const dayStreak = useProgress((progress) => getDayStreak(progress.activity, today));
  return (
    <View style={styles.row}>
      <View style={styles.wordmark}>
        <Wordmark fontSize={isTablet ? 48 : 38} />
      </View>
      <Badge
        icon={Flame}
        text={String(dayStreak)}
        label={t('story.map.streak', { count: dayStreak })}
        color={dayStreak > 0 ? 'error' : 'textMuted'}
        backgroundColor="surface"
      />
      <Badge
        icon={Sparkles}
        text={t('story.map.level', { level })}
        label={t('story.map.levelLabel', { level })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wordmark: { flex: 1 },
});
