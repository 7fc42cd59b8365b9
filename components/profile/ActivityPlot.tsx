import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { TEXT_STYLES } from '@/constants/typography';
import { usePalette } from '@/hooks/useAppearance';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { getAxisMaximum } from '@/lib/profile/activity-series';
import type { DailyActivity } from '@/lib/progress/types';

interface ActivityPlotProps {
  /** Oldest first. The last entry is today. */
  series: readonly DailyActivity[];
  height: number;
}

/** Width of the value labels, to the left of the first bar. */
export const AXIS_WIDTH_DP = 26;
const TOP_PADDING_DP = 8;
const LABEL_BASELINE_OFFSET_DP = 4;
const MIN_BAR_HEIGHT_DP = 3;
const BAR_RADIUS_DP = 3;
const BAR_WIDTH_FRACTION = 0.7;

/** Draws one bar for each day, over two labelled grid lines. */
export function ActivityPlot({ series, height }: ActivityPlotProps): ReactElement {
  const palette = usePalette();
  const [size, handleLayout] = useMeasuredSize();
  const width = size?.width ?? AXIS_WIDTH_DP;
  const barPitch = (width - AXIS_WIDTH_DP) / series.length;
  const barWidth = barPitch * BAR_WIDTH_FRACTION;
  const axisMaximum = getAxisMaximum(series);
  const scaleCount = (count: number): number => (count / axisMaximum) * (height - TOP_PADDING_DP);

  return (
    <View testID="activity-plot" onLayout={handleLayout}>
      <Svg width={width} height={height}>
        {[axisMaximum / 2, axisMaximum].map((tick) => (
          <G key={tick} transform={`translate(0 ${height - scaleCount(tick)})`}>
            <SvgText
              y={LABEL_BASELINE_OFFSET_DP}
              fill={palette.textMuted}
              fontFamily={TEXT_STYLES.footnote.fontFamily}
              fontSize={TEXT_STYLES.footnote.fontSize}
            >
              {tick}
            </SvgText>
            <Line x1={AXIS_WIDTH_DP} x2={width} stroke={palette.border} />
          </G>
        ))}
        {series.map(({ localDate, answerCount }, dayIndex) => {
          const barHeight = Math.max(MIN_BAR_HEIGHT_DP, scaleCount(answerCount));
          const activeColor = dayIndex === series.length - 1 ? palette.reward : palette.primary;
          return (
            <Rect
              key={localDate}
              testID={`activity-bar-${localDate}`}
              x={AXIS_WIDTH_DP + (dayIndex + 1) * barPitch - barWidth}
              y={height - barHeight}
              width={barWidth}
              height={barHeight}
              rx={BAR_RADIUS_DP}
              fill={answerCount === 0 ? palette.border : activeColor}
            />
          );
        })}
      </Svg>
    </View>
  );
}
