import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date in the form YYYY-MM-DD, independent of any time zone. */
export type LocalDate = string;

export function formatLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(addDays(parseISO(date), dayCount));
}
