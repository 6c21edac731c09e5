import type { LocalDate } from '../diary/localDate';

/** An exposure's window is the days 1 to WINDOW_DAY_COUNT after it. */
export const WINDOW_DAY_COUNT = 2;

export const MIN_GROUP_CHECK_COUNT = 3;
const DAY_MS = 86_400_000;

export interface DatedSeverity {
  date: LocalDate;
  severity: number;
}

/** A Skin Check whose date is a day number, for arithmetic in inner loops. */
export interface Observation {
  dayNumber: number;
  severity: number;
}

export interface GroupSummary {
  count: number;
  meanSeverity: number;
}

export interface SeverityComparison {
  inside: GroupSummary;
  outside: GroupSummary;
  /** The mean severity inside the group minus the mean outside it. */
  lift: number;
}

/** Counts days since 1970. A date-only string parses as UTC in every zone. */
export function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

/** Returns the observations in date order. */
export function createObservations(
  skinChecks: readonly DatedSeverity[],
): Observation[] {
  return skinChecks
    .map(({ date, severity }) => ({ dayNumber: getDayNumber(date), severity }))
    .sort((first, second) => first.dayNumber - second.dayNumber);
}

/** Returns, per observation, whether it is in the window of an exposure. */
export function getWindowMembership(
  observations: readonly Observation[],
  exposureDates: readonly LocalDate[],
): boolean[] {
  const windowDayNumbers = new Set<number>();
  for (const date of exposureDates) {
    const dayNumber = getDayNumber(date);
    for (let offset = 1; offset <= WINDOW_DAY_COUNT; offset++) {
      windowDayNumbers.add(dayNumber + offset);
    }
  }
  return observations.map(({ dayNumber }) => windowDayNumbers.has(dayNumber));
}

/** Returns null when either side of `membership` has no observation. */
export function compareSeverity(
  observations: readonly Pick<Observation, 'severity'>[],
  membership: readonly boolean[],
): SeverityComparison | null {
  let insideCount = 0;
  let insideTotal = 0;
  let outsideTotal = 0;
  observations.forEach(({ severity }, index) => {
    if (membership[index]) {
      insideCount++;
      insideTotal += severity;
    } else {
      outsideTotal += severity;
    }
  });
  const outsideCount = observations.length - insideCount;
  if (insideCount === 0 || outsideCount === 0) {
    return null;
  }
  const insideMean = insideTotal / insideCount;
  const outsideMean = outsideTotal / outsideCount;
  return {
    inside: { count: insideCount, meanSeverity: insideMean },
    outside: { count: outsideCount, meanSeverity: outsideMean },
    lift: insideMean - outsideMean,
  };
}

export function hasEnoughChecks({
  inside,
  outside,
}: SeverityComparison): boolean {
  return Math.min(inside.count, outside.count) >= MIN_GROUP_CHECK_COUNT;
}
