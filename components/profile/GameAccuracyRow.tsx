import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText, getMaxFontScale } from '@/components/ui/AppText';
import { SPACING } from '@/constants/dimensions';
import { useAppearance, usePalette } from '@/hooks/useAppearance';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { formatPercent, getAccuracy } from '@/lib/progress/statistics';
import type { GameStats } from '@/lib/progress/types';

interface GameAccuracyRowProps {
  stats: GameStats;
}

const BAR_SHAPE = { height: 8, rx: 4 };
const NAME_WIDTH_DP = 106;
const VALUE_WIDTH_DP = 38;
const MIN_PLOT_WIDTH_DP = 120;

/** One labelled bar. With large text, the bar wraps below the game's name. */
export function GameAccuracyRow({ stats }: GameAccuracyRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const fontScale = Math.min(useAppearance().fontScale, getMaxFontScale('caption'));
  const [trackSize, handleLayout] = useMeasuredSize();

  const { gameType, correctCount, answerCount } = stats;
  const game = t(`games.names.${gameType}`);
  const accuracy = getAccuracy(correctCount, answerCount);
  const percent = formatPercent(accuracy);
  const label =
    accuracy === null
      ? t('profile.games.emptyRowLabel', { game })
      : t('profile.games.rowLabel', { game, percent, correctCount, answerCount });

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <AppText variant="caption" color="textMuted" style={{ width: NAME_WIDTH_DP * fontScale }}>
        {game}
      </AppText>
      <View style={[styles.plot, { flexBasis: MIN_PLOT_WIDTH_DP * fontScale }]}>
        <View testID={`accuracy-track-${gameType}`} onLayout={handleLayout} style={styles.track}>
          {trackSize && (
            <Svg width={trackSize.width} height={BAR_SHAPE.height}>
              <Rect {...BAR_SHAPE} width={trackSize.width} fill={palette.border} />
              <Rect
                {...BAR_SHAPE}
                testID={`accuracy-bar-${gameType}`}
                width={trackSize.width * (accuracy ?? 0)}
                fill={palette.secondary}
              />
            </Svg>
          )}
        </View>
        <AppText
          variant="captionBold"
          color={accuracy === null ? 'textMuted' : 'text'}
          style={[styles.value, { minWidth: VALUE_WIDTH_DP * fontScale }]}
        >
          {percent}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  plot: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  track: { flex: 1, height: BAR_SHAPE.height },
  value: { textAlign: 'right' },
});
