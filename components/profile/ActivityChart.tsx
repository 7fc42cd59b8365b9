import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/dimensions';
import { useProgress } from '@/hooks/useProgress';
import { useToday } from '@/hooks/useToday';
import { useWindowClass } from '@/hooks/useWindowClass';
import { convertToUtcMidnight } from '@/lib/local-date';
import { createActivitySeries, getSeriesStartDate } from '@/lib/profile/activity-series';

import { ActivityPlot, AXIS_WIDTH_DP } from './ActivityPlot';
import { ChartCard } from './ChartCard';

const PHONE_PLOT_HEIGHT_DP = 88;
const TABLET_PLOT_HEIGHT_FRACTION = 0.25;

/** Answers per day over the last 30 days. The screen reader speaks each active day. */
export function ActivityChart(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useWindowClass();
  const { height } = useWindowDimensions();
  const plotHeight = isTablet ? height * TABLET_PLOT_HEIGHT_FRACTION : PHONE_PLOT_HEIGHT_DP;
  const today = useToday();
  const activity = useProgress((progress) => progress.activity);

  const series = createActivitySeries(activity, today);
  const activeDays = series.filter((day) => day.answerCount > 0);
  const isEmpty = activeDays.length === 0;
  const dayLabels = activeDays.map(({ localDate, answerCount }) =>
    t('profile.activity.dayLabel', { date: convertToUtcMidnight(localDate), answerCount }),
  );
  const summary = t('profile.activity.summary', {
    answers: t('profile.activity.answerCount', {
      count: activeDays.reduce((sum, day) => sum + day.answerCount, 0),
    }),
    days: t('profile.activity.dayCount', { count: activeDays.length }),
  });

  return (
    <ChartCard title={t('profile.activity.title')} unit={t('profile.activity.unit')}>
      <View accessible role="img" aria-label={dayLabels.join('; ')} aria-hidden={isEmpty}>
        <ActivityPlot series={series} height={plotHeight} />
        <View style={styles.dates}>
          <AppText variant="footnote" color="textMuted">
            {t('profile.activity.date', { date: convertToUtcMidnight(getSeriesStartDate(today)) })}
          </AppText>
          <AppText variant="footnote" color="textMuted">
            {t('profile.activity.today')}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" color="textMuted">
        {isEmpty ? t('profile.activity.empty') : summary}
      </AppText>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  dates: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
    marginLeft: AXIS_WIDTH_DP,
  },
});
