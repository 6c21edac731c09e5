import { studentt } from 'jstat';
import type { Observation } from './exposureWindow';

/** The assumed correlation between the severities of consecutive days. */
const DAILY_AUTOCORRELATION = 0.6;
/** A smaller sum of squares is the rounding error of a constant series. */
const MIN_SUM_OF_SQUARES = 1e-9;

function calculateDotProduct(first: number[], second: number[]): number {
  return first.reduce(
    (total, value, index) => total + value * second[index]!,
    0,
  );
}

/**
 * Returns the Prais-Winsten weights of unevenly spaced `observations`. A value
 * is whitened to `own * value - previous * previousValue`, which removes what
 * the previous value predicts.
 */
function calculateWhiteningWeights(observations: readonly Observation[]) {
  return observations.map(({ dayNumber }, index) => {
    const gap = dayNumber - (observations[index - 1]?.dayNumber ?? -Infinity);
    const coefficient = DAILY_AUTOCORRELATION ** gap;
    const scale = Math.sqrt(1 - coefficient ** 2);
    return { own: 1 / scale, previous: coefficient / scale };
  });
}

/**
 * Returns a function that correlates the severities with a window membership,
 * after removing the autocorrelation and the intercept from both series. The
 * correlation is 0 when either series is constant.
 */
export function createCorrelator(
  observations: readonly Observation[],
): (membership: readonly boolean[]) => number {
  const weights = calculateWhiteningWeights(observations);
  const intercept = weights.map(({ own, previous }) => own - previous);
  const interceptSquares = calculateDotProduct(intercept, intercept);

  const severities = weights.map(
    ({ own, previous }, index) =>
      own * observations[index]!.severity -
      previous * (observations[index - 1]?.severity ?? 0),
  );
  const baseline =
    calculateDotProduct(severities, intercept) / interceptSquares;
  const residuals = severities.map(
    (value, index) => value - baseline * intercept[index]!,
  );
  const residualSquares = calculateDotProduct(residuals, residuals);

  // Runs once per candidate, so it whitens and sums in one pass. `residuals` is
  // orthogonal to the intercept, so only the sum of squares needs projecting.
  return membership => {
    let squares = 0;
    let interceptProduct = 0;
    let residualProduct = 0;
    let wasMember = false;
    for (let index = 0; index < weights.length; index++) {
      const isMember = membership[index]!;
      if (isMember || wasMember) {
        const { own, previous } = weights[index]!;
        const value = (isMember ? own : 0) - (wasMember ? previous : 0);
        squares += value * value;
        interceptProduct += value * intercept[index]!;
        residualProduct += value * residuals[index]!;
      }
      wasMember = isMember;
    }
    const indicatorSquares = squares - interceptProduct ** 2 / interceptSquares;
    return Math.min(residualSquares, indicatorSquares) < MIN_SUM_OF_SQUARES
      ? 0
      : residualProduct / Math.sqrt(residualSquares * indicatorSquares);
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
  const tStatistic =
    correlation * Math.sqrt(degreesOfFreedom / unexplainedVariance);
  // The distribution is symmetric, so this is its upper tail.
  return studentt.cdf(-tStatistic, degreesOfFreedom);
}
