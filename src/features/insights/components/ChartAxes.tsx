import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import { formatDate } from '../../../domain/diary/dateLabels';
import { MAX_SEVERITY } from '../../../domain/diary/diary';
import type { TrendDay } from '../../../domain/triggers/trend';
import { spacing } from '../../../theme/dimensions';
import { PLOT_HEIGHT } from '../chartGeometry';
import { formatShortDate } from '../insightsText';

const LABEL_HEIGHT = 20;
const MAX_WEEKDAY_LABEL_COUNT = 7;
const SCORE_TICKS = ['100', '50', '0'];
const SEVERITY_TICKS = [MAX_SEVERITY, 4, 3, 2, 1, 0].map(String);

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <ThemedText
      variant="caption"
      color="mutedText"
      isNumeric
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </ThemedText>
  );
}

function ValueAxis({ ticks }: { ticks: string[] }): ReactElement {
  return (
    <View aria-hidden style={styles.valueAxis}>
      {ticks.map(tick => (
        <View key={tick} style={styles.tick}>
          <AxisLabel text={tick} />
        </View>
      ))}
    </View>
  );
}

/** A week names every day; a longer range names its ends and its middle. */
function DateAxis({ days }: { days: TrendDay[] }): ReactElement {
  if (days.length <= MAX_WEEKDAY_LABEL_COUNT) {
    return (
      <View aria-hidden style={styles.dateAxis}>
        {days.map(({ date }) => (
          <View key={date} style={styles.weekday}>
            <AxisLabel text={formatDate(date, 'EEEEEE')} />
          </View>
        ))}
      </View>
    );
  }
  const labelledDays = [days[0], days[Math.floor(days.length / 2)]];
  return (
    <View aria-hidden style={styles.dateAxis}>
      {labelledDays.map(
        day =>
          day && <AxisLabel key={day.date} text={formatShortDate(day.date)} />,
      )}
      <AxisLabel text="Today" />
    </View>
  );
}

/** Puts the score, severity and date axes around a plot. `days` ends today. */
export function ChartAxes({
  days,
  children,
}: {
  days: TrendDay[];
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.chart}>
      <ValueAxis ticks={SCORE_TICKS} />
      <View style={styles.plotColumn}>
        {children}
        <DateAxis days={days} />
      </View>
      <ValueAxis ticks={SEVERITY_TICKS} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  plotColumn: { flex: 1, gap: spacing.sm },
  valueAxis: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  tick: { height: LABEL_HEIGHT, justifyContent: 'center' },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { flex: 1, alignItems: 'center' },
});
