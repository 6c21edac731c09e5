import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';
import type { TrendDay } from '../../../domain/triggers/trend';
import { useTheme } from '../../../theme/useTheme';
import {
  createLineSegments,
  getSeverityPoint,
  PLOT_HEIGHT,
} from '../chartGeometry';

/** Room for the stroke and the markers at the edges of the plot. */
const OVERFLOW = 8;
const MIN_MARKED_COLUMN_WIDTH = 20;
const MIN_THICK_COLUMN_WIDTH = 5;

interface SeverityLineProps {
  days: TrendDay[];
  width: number;
  selectedIndex: number | null;
}

/** Drawn over the bars, because the line of BarChart cannot have gaps. */
export function SeverityLine({
  days,
  width,
  selectedIndex,
}: SeverityLineProps): ReactElement {
  const { colors } = useTheme();
  const columnWidth = width / days.length;
  const strokeWidth = columnWidth >= MIN_THICK_COLUMN_WIDTH ? 2.5 : 1.75;
  const severities = days.map(day => day.severity);
  const segments = createLineSegments(severities, columnWidth);
  // A single day between gaps has no line, so it always needs a marker.
  const markers = segments
    .filter(
      points => points.length === 1 || columnWidth >= MIN_MARKED_COLUMN_WIDTH,
    )
    .flat();
  const selectedSeverity =
    selectedIndex === null ? null : severities[selectedIndex];
  const selectedPoint =
    selectedIndex !== null && typeof selectedSeverity === 'number'
      ? getSeverityPoint(selectedIndex, selectedSeverity, columnWidth)
      : null;

  return (
    <Svg
      width={width + 2 * OVERFLOW}
      height={PLOT_HEIGHT + 2 * OVERFLOW}
      style={styles.overlay}
    >
      <G transform={`translate(${OVERFLOW} ${OVERFLOW})`}>
        {segments.map(points => (
          <Polyline
            key={points[0]?.x}
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.triggerGraphic}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {markers.map(({ x, y }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={strokeWidth * 1.4}
            fill={colors.triggerGraphic}
          />
        ))}
        {selectedPoint && (
          <Circle
            cx={selectedPoint.x}
            cy={selectedPoint.y}
            r={5}
            fill={colors.surface}
            stroke={colors.triggerGraphic}
            strokeWidth={3}
          />
        )}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: -OVERFLOW, left: -OVERFLOW },
});
