import type { LocalDate } from '../diary/localDate';
import type { DiaryRange } from './diaryRange';
import {
  compareSeverity,
  getDayNumber,
  hasEnoughChecks,
  type SeverityComparison,
} from './exposureWindow';

export const PREMENSTRUAL_LABEL = 'Week before a period';
const PREMENSTRUAL_DAY_COUNT = 7;
const TYPICAL_CYCLE_LENGTH = 28;

/** Severity on the days with a tag, compared with the other days. */
export interface TagEffect extends SeverityComparison {
  label: string;
  dates: ReadonlySet<LocalDate>;
}

/**
 * Each cycle day dates the start of a period. The start after the latest one is
 * not yet known, and is assumed to follow a cycle of typical length.
 */
function findPremenstrualDates({ days }: DiaryRange): LocalDate[] {
  const knownStarts = days.flatMap(({ date, skinCheck: { cycleDay } }) =>
    cycleDay === null ? [] : getDayNumber(date) - cycleDay + 1,
  );
  if (knownStarts.length === 0) {
    return [];
  }
  const starts = [
    ...new Set(knownStarts),
    Math.max(...knownStarts) + TYPICAL_CYCLE_LENGTH,
  ];
  return days
    .map(({ date }) => date)
    .filter(date => {
      const dayNumber = getDayNumber(date);
      return starts.some(
        start =>
          dayNumber < start && dayNumber >= start - PREMENSTRUAL_DAY_COUNT,
      );
    });
}

/** Lists the tags with enough Skin Checks to compare, largest lift first. */
export function calculateTagEffects(range: DiaryRange): TagEffect[] {
  const datesByLabel = new Map([
    [PREMENSTRUAL_LABEL, new Set(findPremenstrualDates(range))],
  ]);
  for (const { date, skinCheck } of range.days) {
    for (const tag of skinCheck.tags) {
      datesByLabel.set(
        tag,
        (datesByLabel.get(tag) ?? new Set<LocalDate>()).add(date),
      );
    }
  }
  return [...datesByLabel]
    .flatMap(([label, dates]) => {
      const comparison = compareSeverity(
        range.skinChecks,
        range.skinChecks.map(({ date }) => dates.has(date)),
      );
      return comparison && hasEnoughChecks(comparison)
        ? { ...comparison, label, dates }
        : [];
    })
    .sort((first, second) => second.lift - first.lift);
}
