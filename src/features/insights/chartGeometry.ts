import { MAX_SEVERITY } from '../../domain/diary/diary';

export const PLOT_HEIGHT = 132;
// Pixel rounding draws narrower bars at visibly unequal widths.
const MIN_BAR_WIDTH = 2;
const MAX_BAR_WIDTH = 18;
const BAR_WIDTH_RATIO = 0.62;

interface Point {
  x: number;
  y: number;
}

/** Each day has an equal column, with its bar and its point in the middle. */
export function getBarWidth(columnWidth: number): number {
  const width = Math.max(MIN_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  return Math.min(MAX_BAR_WIDTH, columnWidth, width);
}

export function getDayIndex(
  x: number,
  plotWidth: number,
  dayCount: number,
): number {
  const index = Math.floor((x / plotWidth) * dayCount);
  return Math.min(dayCount - 1, Math.max(0, index));
}

export function getSeverityPoint(
  dayIndex: number,
  severity: number,
  columnWidth: number,
): Point {
  return {
    x: (dayIndex + 0.5) * columnWidth,
    y: PLOT_HEIGHT * (1 - severity / MAX_SEVERITY),
  };
}

/** Splits the line into runs of consecutive days, so a null stays a gap. */
export function createLineSegments(
  severities: readonly (number | null)[],
  columnWidth: number,
): Point[][] {
  const segments: Point[][] = [];
  let segment: Point[] = [];
  severities.forEach((severity, index) => {
    if (severity === null) {
      segment = [];
      return;
    }
    if (segment.length === 0) {
      segments.push(segment);
    }
    segment.push(getSeverityPoint(index, severity, columnWidth));
  });
  return segments;
}
