import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import { SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';
import { useProgress } from '@/hooks/useProgress';
import { useToday } from '@/hooks/useToday';
import { countDaysBetween, type LocalDate } from '@/lib/local-date';
import { LEARNED_SESSION_COUNT } from '@/lib/progress/word-rules';

interface LearningCardProps {
  wordId: string;
}

function ReviewLine({ dueDate }: { dueDate: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const dayCount = countDaysBetween(useToday(), dueDate);
  const isDue = dayCount <= 0;
  const color = isDue ? 'rewardText' : 'textMuted';
  const scheduledText =
    dayCount === 1 ? t('word.review.tomorrow') : t('word.review.inDays', { count: dayCount });
  return (
    <View style={[styles.row, styles.review]}>
      <CalendarClock size={18} color={palette[color]} />
      <AppText variant={isDue ? 'captionBold' : 'caption'} color={color} style={styles.texts}>
        {isDue ? t('word.review.due') : scheduledText}
      </AppText>
    </View>
  );
}

/** Progress toward "learned", the answer counts and the next review. */
export function LearningCard({ wordId }: LearningCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const stored = useProgress((progress) => progress.words[wordId]);
  const sessionCount = stored?.correctSessionIds.length ?? 0;
  const titles = t('word.learning.titlesBySessionCount', { returnObjects: true });
  return (
    <Card accessible style={[styles.card, stored?.learned && styles.learned]}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="bodyBold">{titles[sessionCount]}</AppText>
          <AppText variant="caption" color="textMuted">
            {stored?.attempts
              ? t('word.learning.answers', {
                  correctCount: stored.correct,
                  answerCount: stored.attempts,
                })
              : t('word.learning.noAnswers')}
          </AppText>
        </View>
        <View style={styles.dots}>
          {Array.from({ length: LEARNED_SESSION_COUNT }, (_, index) => (
            <Disc
              key={index}
              size={14}
              color={index < sessionCount ? palette.reward : palette.border}
            />
          ))}
        </View>
      </View>
      {stored?.review && <ReviewLine dueDate={stored.review.dueDate} />}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
  learned: { borderColor: palette.reward },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  dots: { flexDirection: 'row', gap: SPACING.xs },
  review: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: palette.border },
}));
