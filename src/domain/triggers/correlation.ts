import { studentt } from 'jstat';
import type { Observation } from './exposureWindow';

/** The assumed correlation between the severities of consecutive days. */
const DAILY_AUTOCORRELATION = 0.6;
/** A smaller sum of squares is the rounding error of a constant series. */
const MIN_SUM_OF_SQUARES = 1e-9;

function calculateDotProduct(first: number[], second: number[]): number {
  let total = 0;
  for (let index = 0; index < first.length; index++) {
    total += first[index]! * second[index]!;
  }
  return total;
}

/**
 * Returns the Prais-Winsten filter for unevenly spaced `observations`. It
 * removes from each value what the previous value predicts.
 */
function createWhiteningFilter(observations: readonly Observation[]) {
  const coefficients = observations.map(({ dayNumber }, index) => {
    const previous = observations[index - 1];
    return previous
      ? DAILY_AUTOCORRELATION ** (dayNumber - previous.dayNumber)
      : 0;
  });
  const scales = coefficients.map(value => Math.sqrt(1 - value ** 2));
  return (values: readonly number[]) =>
    values.map(
      (value, index) =>
        (value - coefficients[index]! * (values[index - 1] ?? 0)) /
        scales[index]!,
    );
}

/**
 * Returns a function that correlates the severities with a window membership,
 * after removing the autocorrelation and the intercept from both series. The
 * correlation is 0 when either series is constant.
 */
export function createCorrelator(
  observations: readonly Observation[],
): (membership: readonly boolean[]) => number {
  const whiten = createWhiteningFilter(observations);
  const intercept = whiten(observations.map(() => 1));
  const interceptSquares = calculateDotProduct(intercept, intercept);

  function calculateResiduals(values: readonly number[]): number[] {
    const whitened = whiten(values);
    const slope = calculateDotProduct(whitened, intercept) / interceptSquares;
    return whitened.map((value, index) => value - slope * intercept[index]!);
  }

  const severities = calculateResiduals(
    observations.map(({ severity }) => severity),
  );
  const severitySquares = calculateDotProduct(severities, severities);

  return membership => {
    const indicator = calculateResiduals(membership.map(Number));
    const indicatorSquares = calculateDotProduct(indicator, indicator);
    return Math.min(severitySquares, indicatorSquares) < MIN_SUM_OF_SQUARES
      ? 0
      : calculateDotProduct(severities, indicator) /
          Math.sqrt(severitySquares * indicatorSquares);
  };
}

/** The one-sided p-value of the t-test that `correlation` is positive. */
export function calculatePValue(
  correlation: number,
  observationCount: number,
): number {
  const unexplainedVariance = 1 - correlation ** 2;
  if (unexplainedVariance <= 0) {
    return correlation > 0 ? 0 : 1;
  }
  const degreesOfFreedom = observationCount - 2;
  return studentt.sf(
    correlation * Math.sqrt(degreesOfFreedom / unexplainedVariance),
    degreesOfFreedom,
  );
}
