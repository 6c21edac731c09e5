import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useMemo, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { TouchTarget } from '../../../components/TouchTarget';
import type { LocalDate } from '../../../domain/diary/localDate';
import { getSeverityLabel } from '../../../domain/diary/severity';
import type { DiaryRange } from '../../../domain/triggers/diaryRange';
import { calculateTrend } from '../../../domain/triggers/trend';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { sizes, spacing } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/useTheme';
import { formatWeekdayDate, NO_VALUE } from '../insightsText';
import { ChartAxes } from './ChartAxes';
import { TrendPlot } from './TrendPlot';

const MAX_FONT_SCALE = 1.4;

interface SeriesValueProps {
  label: string;
  value: string | undefined;
  detail?: string;
  swatchStyle: StyleProp<ViewStyle>;
}

function SeriesValue({
  label,
  value,
  detail,
  swatchStyle,
}: SeriesValueProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible>
      <View style={styles.legend}>
        <View style={swatchStyle} />
        <ThemedText
          variant="caption"
          color="mutedText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </ThemedText>
      </View>
      <View style={styles.valueLine}>
        <ThemedText
          variant="heading"
          color={value ? 'text' : 'mutedText'}
          isNumeric
        >
          {value ?? NO_VALUE}
        </ThemedText>
        <ThemedText
          variant="caption"
          color="mutedText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {detail}
        </ThemedText>
      </View>
    </View>
  );
}

interface TrendCardProps {
  range: DiaryRange;
  onOpenDay(date: LocalDate): void;
}

/** The chart, headed by its averages or by the values of the selected day. */
export function TrendCard({
  range,
  onOpenDay,
}: TrendCardProps): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const trend = useMemo(() => calculateTrend(range), [range]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedDay =
    selectedIndex === null ? undefined : trend.days[selectedIndex];
  const { score, severity } = selectedDay ?? trend.averages;
  if (trend.averages.score === null && trend.averages.severity === null) {
    return null;
  }

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        <ThemedText
          variant="secondary"
          weight="semibold"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {selectedDay ? formatWeekdayDate(selectedDay.date) : 'Daily average'}
        </ThemedText>
        {selectedDay ? (
          <TouchTarget
            label="Open in Log"
            onPress={() => onOpenDay(selectedDay.date)}
            style={styles.link}
          >
            <ThemedText
              variant="secondary"
              weight="semibold"
              color="accent"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              Open in Log
            </ThemedText>
            <ChevronRight size={16} color={colors.accent} />
          </TouchTarget>
        ) : (
          <ThemedText
            aria-hidden
            variant="caption"
            color="mutedText"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            Touch a day
          </ThemedText>
        )}
      </View>
      <View style={styles.values}>
        <SeriesValue
          label="Product score"
          detail={score === null ? 'No score' : undefined}
          value={score?.toFixed(0)}
          swatchStyle={styles.barSwatch}
        />
        <SeriesValue
          label="Breakout severity"
          value={severity?.toFixed(selectedDay ? 0 : 1)}
          detail={
            severity === null
              ? 'No Skin Check'
              : getSeverityLabel(Math.round(severity))
          }
          swatchStyle={styles.lineSwatch}
        />
      </View>
      <ChartAxes days={trend.days}>
        <TrendPlot
          trend={trend}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </ChartAxes>
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingTop: spacing.xxs, paddingBottom: spacing.md },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginTop: -spacing.xs,
    marginBottom: spacing.lg,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  valueLine: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  barSwatch: {
    width: 8,
    height: 10,
    borderRadius: 3,
    backgroundColor: colors.chartBar,
  },
  lineSwatch: {
    width: 14,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.triggerGraphic,
  },
}));
