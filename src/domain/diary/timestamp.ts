import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { formatLocalDate, type LocalDate } from './localDate';

/**
 * A local date and time with its UTC offset, such as 2027-03-03T23:30:00-05:00.
 * Its parts are read from the text, so the device's time zone cannot move them.
 */
export type Timestamp = string;

/** A 24-hour time in the form HH:mm. */
export type LocalTime = string;

const TIME_START = 'YYYY-MM-DDT'.length;
const SECONDS_START = 'YYYY-MM-DDTHH:mm'.length;
const OFFSET_START = 'YYYY-MM-DDTHH:mm:ss'.length;

export function getTimestampDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, TIME_START - 1);
}

export function getTimestampTime(timestamp: Timestamp): LocalTime {
  return timestamp.slice(TIME_START, SECONDS_START);
}

/** Returns the UTC offset in the form +HH:mm or -HH:mm. */
export function getTimestampOffset(timestamp: Timestamp): string {
  return timestamp.slice(OFFSET_START).replace('Z', '+00:00');
}

/** Uses the offset that the device's time zone has at `date` and `time`. */
export function createTimestamp(date: LocalDate, time: LocalTime): Timestamp {
  const dateTime = `${date}T${time}:00`;
  return dateTime + getTimestampOffset(formatISO(parseISO(dateTime)));
}

/**
 * Returns the timestamp of an entry logged at `now` for `logDate`. A past date
 * takes the current time of day, and a future date is replaced by today.
 */
export function createLogTimestamp(now: Date, logDate?: LocalDate): Timestamp {
  const timestamp = formatISO(now);
  return logDate && logDate < formatLocalDate(now)
    ? createTimestamp(logDate, getTimestampTime(timestamp))
    : timestamp;
}

/** Keeps the date, and the offset of an entry logged in another time zone. */
export function replaceTimestampTime(
  timestamp: Timestamp,
  time: LocalTime,
): Timestamp {
  if (time === getTimestampTime(timestamp)) {
    return timestamp;
  }
  const date = getTimestampDate(timestamp);
  const offset = getTimestampOffset(timestamp);
  const isInDeviceZone =
    offset === getTimestampOffset(formatISO(parseISO(timestamp)));
  return isInDeviceZone
    ? createTimestamp(date, time)
    : `${date}T${time}:00${offset}`;
}
