import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { formatLocalDate, type LocalDate } from '../domain/diary/localDate';
import { useCurrentTime } from './useCurrentTime';

/** Returns the local date, refreshed at midnight and on foreground. */
export function useToday(): LocalDate {
  return formatLocalDate(useCurrentTime(startOfTomorrow().getTime()));
}
