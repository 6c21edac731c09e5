import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Trend } from '../../../domain/triggers/trend';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { getDayIndex, PLOT_HEIGHT } from '../chartGeometry';
import { formatDaySummary, formatTrendSummary } from '../insightsText';
import { ScoreBars } from './ScoreBars';
import { SeverityLine } from './SeverityLine';

/** A drag this far sideways selects days; this far down scrolls the screen. */
const DRAG_THRESHOLD = 8;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrendPlotProps {
  trend: Trend;
  selectedIndex: number | null;
  onSelect(dayIndex: number | null): void;
}

/** A tap or a drag selects a day. Screen readers step through the days. */
export function TrendPlot({
  trend,
  selectedIndex,
  onSelect,
}: TrendPlotProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { days } = trend;
  const selectedDay = selectedIndex === null ? undefined : days[selectedIndex];
  const columnWidth = width / days.length;

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onSelect(getDayIndex(x, width, days.length)));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => {
      const dayIndex = getDayIndex(x, width, days.length);
      onSelect(dayIndex === selectedIndex ? null : dayIndex);
    });

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const lastIndex = days.length - 1;
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(
      selectedIndex === null
        ? lastIndex
        : Math.min(lastIndex, Math.max(0, selectedIndex + step)),
    );
  }

  return (
    <GestureDetector
      gesture={Gesture.Race(dragGesture, tapGesture)}
      touchAction="pan-y"
    >
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={formatTrendSummary(trend)}
        aria-valuetext={
          selectedDay ? formatDaySummary(selectedDay) : 'No day selected'
        }
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={stepSelection}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
      >
        <View aria-hidden style={styles.rules}>
          <View style={styles.rule} />
          <View style={styles.rule} />
          <View style={styles.rule} />
        </View>
        {width > 0 && (
          <View aria-hidden style={styles.layer}>
            <ScoreBars days={days} width={width} />
            {selectedIndex !== null && (
              <View
                style={[
                  styles.cursor,
                  { left: (selectedIndex + 0.5) * columnWidth },
                ]}
              />
            )}
            <SeverityLine
              days={days}
              width={width}
              selectedIndex={selectedIndex}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
  rules: { ...StyleSheet.absoluteFill, justifyContent: 'space-between' },
  rule: { height: 1, backgroundColor: colors.border },
  layer: { ...StyleSheet.absoluteFill },
  cursor: {
    position: 'absolute',
    top: -6,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.accent,
  },
}));
