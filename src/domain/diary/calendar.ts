import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { addLocalDays, formatLocalDate, type LocalDate } from './localDate';

/** A calendar month in the form YYYY-MM. */
export type LocalMonth = string;

export const WEEK_LENGTH = 7;

export function getLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addLocalMonths(month: LocalMonth, count: number): LocalMonth {
  return getLocalMonth(formatLocalDate(addMonths(parseISO(month), count)));
}

export function listMonthDates(month: LocalMonth): LocalDate[] {
  return Array.from(
    { length: getDaysInMonth(parseISO(month)) },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

/** Returns rows from Monday to Sunday, with null for a day of another month. */
export function listMonthWeeks(month: LocalMonth): (LocalDate | null)[][] {
  const dates = listMonthDates(month);
  const offset = getISODay(parseISO(month)) - 1;
  const weekCount = Math.ceil((offset + dates.length) / WEEK_LENGTH);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: WEEK_LENGTH },
      (_day, dayIndex) =>
        dates[weekIndex * WEEK_LENGTH + dayIndex - offset] ?? null,
    ),
  );
}

/** Returns `dayCount` dates, from `lastDate` backwards. */
export function listDatesBackwards(
  lastDate: LocalDate,
  dayCount: number,
): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addLocalDays(lastDate, -index),
  );
}

/**
 * Returns the seven dates around `date`. Weeks are counted back from `today`,
 * so the latest holds no future date and always holds yesterday.
 */
export function listWeekDates(date: LocalDate, today: LocalDate): LocalDate[] {
  const dayCount = differenceInCalendarDays(parseISO(today), parseISO(date));
  const lastDate = addLocalDays(date, dayCount % WEEK_LENGTH);
  return listDatesBackwards(lastDate, WEEK_LENGTH).reverse();
}
