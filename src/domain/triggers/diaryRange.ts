import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import type { DiaryDay, Recipe } from '../diary/diary';
import {
  addLocalDays,
  formatLocalDate,
  type LocalDate,
} from '../diary/localDate';
import { type DatedSeverity, WINDOW_DAY_COUNT } from './exposureWindow';

/** The part of the diary store that Insights reads. */
export interface DiaryReader {
  days: { getIds(): LocalDate[] };
  recipes: { get(recipeId: string): Recipe | undefined };
  getDay(date: LocalDate): DiaryDay;
}

export interface DatedDay extends DiaryDay {
  date: LocalDate;
}

export interface DiaryRange {
  /** Every day of the range, oldest first. */
  days: DatedDay[];
  /** `days`, preceded by the days whose exposure windows reach into the range. */
  exposureDays: DatedDay[];
  skinChecks: DatedSeverity[];
}

/** Reads the `dayCount` days that end with `lastDate`. */
export function readDiaryRange(
  diary: DiaryReader,
  lastDate: LocalDate,
  dayCount: number,
): DiaryRange {
  const exposureDays = eachDayOfInterval({
    start: parseISO(addLocalDays(lastDate, 1 - dayCount - WINDOW_DAY_COUNT)),
    end: parseISO(lastDate),
  })
    .map(formatLocalDate)
    .map(date => ({ ...diary.getDay(date), date }));
  const days = exposureDays.slice(WINDOW_DAY_COUNT);
  const skinChecks = days.flatMap(({ date, skinCheck: { severity } }) =>
    severity === null ? [] : { date, severity },
  );
  return { days, exposureDays, skinChecks };
}

/** Counts Skin Checks over the whole diary, newest first, up to `maxCount`. */
export function countSkinChecks(diary: DiaryReader, maxCount: number): number {
  let count = 0;
  for (const date of diary.days.getIds().sort().reverse()) {
    if (diary.getDay(date).skinCheck.severity !== null) {
      count++;
    }
    if (count === maxCount) {
      break;
    }
  }
  return count;
}

export function findLatestUncheckedDate({
  days,
}: DiaryRange): LocalDate | undefined {
  return days.filter(day => day.skinCheck.severity === null).pop()?.date;
}
