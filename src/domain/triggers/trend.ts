import { calculateAverageScore } from '../diary/entries';
import type { LocalDate } from '../diary/localDate';
import type { DiaryRange } from './diaryRange';

/** A null value is a gap: no rated entry, or no Skin Check. */
export interface TrendValues {
  score: number | null;
  severity: number | null;
}

export interface TrendDay extends TrendValues {
  date: LocalDate;
}

export interface Trend {
  days: TrendDay[];
  /** The means of the daily values, without the gaps. */
  averages: TrendValues;
}

function calculateMean(values: (number | null)[]): number | null {
  const numbers = values.filter(value => value !== null);
  return numbers.length === 0
    ? null
    : numbers.reduce((total, value) => total + value) / numbers.length;
}

export function calculateTrend(range: DiaryRange): Trend {
  const days = range.days.map(({ date, entries, skinCheck }) => ({
    date,
    score: calculateAverageScore(entries),
    severity: skinCheck.severity,
  }));
  return {
    days,
    averages: {
      score: calculateMean(days.map(day => day.score)),
      severity: calculateMean(days.map(day => day.severity)),
    },
  };
}
