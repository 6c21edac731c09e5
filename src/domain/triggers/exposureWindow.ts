import type { LocalDate } from '../diary/localDate';

/** An exposure's window is the days that follow it by these offsets. */
export const WINDOW_OFFSETS: readonly number[] = [1, 2];
export const WINDOW_DAY_COUNT = WINDOW_OFFSETS.length;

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

/**
 * Returns a function that tells, per observation, whether it is in the window
 * of one of `exposureDates`.
 */
export function createWindowMatcher(
  observations: readonly Observation[],
): (exposureDates: readonly LocalDate[]) => boolean[] {
  const indexesByDayNumber = new Map(
    observations.map(({ dayNumber }, index) => [dayNumber, index]),
  );
  // Hundreds of candidates share the same few dates.
  const windowsByDate = new Map<LocalDate, number[]>();

  function findWindowIndexes(date: LocalDate): number[] {
    const dayNumber = getDayNumber(date);
    const indexes = WINDOW_OFFSETS.flatMap(
      offset => indexesByDayNumber.get(dayNumber + offset) ?? [],
    );
    windowsByDate.set(date, indexes);
    return indexes;
  }

  return exposureDates => {
    const membership = new Array<boolean>(observations.length).fill(false);
    for (const date of exposureDates) {
      for (const index of windowsByDate.get(date) ?? findWindowIndexes(date)) {
        membership[index] = true;
      }
    }
    return membership;
  };
}

/** Returns null when either side of `membership` has no observation. */
export function compareSeverity(
  observations: readonly Pick<Observation, 'severity'>[],
  membership: readonly boolean[],
): SeverityComparison | null {
  let insideCount = 0;
  let insideTotal = 0;
  let outsideTotal = 0;
  for (let index = 0; index < observations.length; index++) {
    const { severity } = observations[index]!;
    if (membership[index]) {
      insideCount++;
      insideTotal += severity;
    } else {
      outsideTotal += severity;
    }
  }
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
