import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { addLocalDays, type LocalDate } from './localDate';
import type { LocalTime } from './timestamp';

// Formatting in UTC keeps the device's time zone from shifting the time.
const timeFormat = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
});

/** Formats `time` for the device's locale, such as "8:10 AM" or "08:10". */
export function formatTime(time: LocalTime): string {
  return timeFormat.format(new Date(`2000-01-01T${time}:00Z`));
}

export function formatDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Formats `date` as "Today", "Yesterday", "Wed 3 Mar" or "3 Mar 2026". */
export function formatDayTitle(date: LocalDate, today: LocalDate): string {
  if (date === today) {
    return 'Today';
  }
  if (date === addLocalDays(today, -1)) {
    return 'Yesterday';
  }
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? 'EEE d MMM' : 'd MMM yyyy');
}

/** Like formatDayTitle, for use inside a sentence. */
export function formatDayPhrase(date: LocalDate, today: LocalDate): string {
  const title = formatDayTitle(date, today);
  return date >= addLocalDays(today, -1) ? title.toLowerCase() : title;
}
