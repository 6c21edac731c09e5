import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import type { TrendDay } from '../../../domain/triggers/trend';
import { useTheme } from '../../../theme/useTheme';
import { getBarWidth, PLOT_HEIGHT } from '../chartGeometry';

/** Keeps a score of 0 visible, so that it differs from a gap. */
const MIN_BAR_VALUE = 2;

interface ScoreBarsProps {
  days: TrendDay[];
  width: number;
}

/** Fills `width` by PLOT_HEIGHT with one bar per day, and draws no axes. */
export const ScoreBars = memo(function ScoreBarChart({
  days,
  width,
}: ScoreBarsProps): ReactElement {
  const { colors } = useTheme();
  const columnWidth = width / days.length;
  const barWidth = getBarWidth(columnWidth);
  const gap = columnWidth - barWidth;
  return (
    <View style={{ marginLeft: gap / 2 }}>
      <BarChart
        data={days.map(({ score }) => ({
          value: score === null ? 0 : Math.max(MIN_BAR_VALUE, score),
        }))}
        width={width - gap / 2}
        height={PLOT_HEIGHT}
        maxValue={100}
        barWidth={barWidth}
        spacing={gap}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={barWidth / 2}
        barBorderTopRightRadius={barWidth / 2}
        frontColor={colors.chartBar}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisThickness={0}
        hideAxesAndRules
        disableScroll
      />
    </View>
  );
});
