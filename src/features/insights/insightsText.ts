import { formatDate } from '../../domain/diary/dateLabels';
import { MAX_SEVERITY } from '../../domain/diary/diary';
import type { LocalDate } from '../../domain/diary/localDate';
import { getSeverityLabel } from '../../domain/diary/severity';
import { formatCount } from '../../domain/formatCount';
import type { Trend, TrendDay } from '../../domain/triggers/trend';

export const NO_VALUE = '–';

export function formatList(items: readonly string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

export function formatShortDate(date: LocalDate): string {
  return formatDate(date, 'd MMM');
}

export function formatWeekdayDate(date: LocalDate): string {
  return formatDate(date, 'EEE d MMM');
}

/** Formats a severity difference to one decimal place, with its sign. */
export function formatLift(lift: number): string {
  const magnitude = Math.abs(lift).toFixed(1);
  if (magnitude === '0.0') {
    return lift > 0 ? '<0.1' : magnitude;
  }
  return (lift > 0 ? '+' : '−') + magnitude;
}

/** The values of one day of the chart, for screen readers. */
export function formatDaySummary({ date, score, severity }: TrendDay): string {
  return [
    formatDate(date, 'EEEE d MMMM'),
    score === null ? 'No product score' : `Product score ${Math.round(score)}`,
    severity === null
      ? 'No Skin Check'
      : `Breakout severity ${severity}, ${getSeverityLabel(severity)}`,
  ].join('. ');
}

/** The whole chart, for screen readers. */
export function formatTrendSummary({ days, averages }: Trend): string {
  const severities = days.flatMap(day => day.severity ?? []);
  const maxSeverity = Math.max(...severities);
  const peakDay = days.filter(day => day.severity === maxSeverity).pop();
  return [
    `Chart of the last ${days.length} days.`,
    averages.score === null
      ? 'No product scores.'
      : `Average product score ${Math.round(averages.score)} out of 100.`,
    averages.severity === null
      ? 'No Skin Checks.'
      : `Average breakout severity ${averages.severity.toFixed(1)} out of ${MAX_SEVERITY}, from ${formatCount(severities.length, 'Skin Check')}.`,
    peakDay &&
      `Highest was ${maxSeverity}, most recently on ${formatDate(peakDay.date, 'd MMMM')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
