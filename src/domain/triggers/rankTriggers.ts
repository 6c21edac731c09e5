import type { LocalDate } from '../diary/localDate';
import { FLAG_CATEGORIES } from '../scoring/types';
import { calculatePValue, createCorrelator } from './correlation';
import {
  compareSeverity,
  createObservations,
  type DatedSeverity,
  createWindowMatcher,
  hasEnoughChecks,
} from './exposureWindow';

export const MIN_EXPOSURE_COUNT = 3;
const MEDIUM_CONFIDENCE_EXPOSURE_COUNT = 6;
const HIGH_CONFIDENCE_EXPOSURE_COUNT = 12;
/** Divided by the number of tested rows (Bonferroni correction). */
const SIGNIFICANCE_LEVEL = 0.01;

const CATEGORY_KEYS: ReadonlySet<string> = new Set(FLAG_CATEGORIES);

export type Confidence = 'low' | 'medium' | 'high';

export interface TriggerCandidate {
  /** A FlagCategory for a category; any other string for an ingredient. */
  key: string;
  exposureDates: readonly LocalDate[];
}

export interface RankedTrigger {
  /** Candidates with identical exposure days, categories first. */
  keys: string[];
  lift: number;
  exposureCount: number;
  confidence: Confidence;
  isSignificant: boolean;
}

interface CandidateGroup {
  keys: string[];
  exposureDates: LocalDate[];
}

function getConfidence(exposureCount: number): Confidence {
  if (exposureCount < MEDIUM_CONFIDENCE_EXPOSURE_COUNT) {
    return 'low';
  }
  return exposureCount < HIGH_CONFIDENCE_EXPOSURE_COUNT ? 'medium' : 'high';
}

function groupByExposureDates(
  candidates: readonly TriggerCandidate[],
): CandidateGroup[] {
  const groups = new Map<string, CandidateGroup>();
  for (const candidate of [
    ...candidates.filter(({ key }) => CATEGORY_KEYS.has(key)),
    ...candidates.filter(({ key }) => !CATEGORY_KEYS.has(key)),
  ]) {
    const exposureDates = [...new Set(candidate.exposureDates)].sort();
    const groupKey = exposureDates.join();
    const group = groups.get(groupKey) ?? { keys: [], exposureDates };
    group.keys.push(candidate.key);
    groups.set(groupKey, group);
  }
  return [...groups.values()];
}

/**
 * Orders candidates by how closely severity follows them; docs/triggers.md gives
 * the method. `skinChecks` holds one item per date. A candidate is omitted when
 * it has fewer than MIN_EXPOSURE_COUNT exposure days or its lift is undefined.
 */
export function rankTriggers(
  skinChecks: readonly DatedSeverity[],
  candidates: readonly TriggerCandidate[],
): RankedTrigger[] {
  const observations = createObservations(skinChecks);
  const matchWindow = createWindowMatcher(observations);
  const calculateCorrelation = createCorrelator(observations);

  const rows = groupByExposureDates(candidates)
    .filter(group => group.exposureDates.length >= MIN_EXPOSURE_COUNT)
    .flatMap(({ keys, exposureDates }) => {
      const membership = matchWindow(exposureDates);
      const comparison = compareSeverity(observations, membership);
      if (!comparison) {
        return [];
      }
      return {
        keys,
        lift: comparison.lift,
        exposureCount: exposureDates.length,
        correlation: calculateCorrelation(membership),
        isTested: hasEnoughChecks(comparison),
      };
    })
    .sort(
      (first, second) =>
        Number(second.isTested) - Number(first.isTested) ||
        second.correlation - first.correlation,
    );

  const maxPValue =
    SIGNIFICANCE_LEVEL / rows.filter(row => row.isTested).length;
  return rows.map(({ correlation, isTested, ...row }, index) => ({
    ...row,
    confidence: getConfidence(row.exposureCount),
    isSignificant:
      index === 0 &&
      isTested &&
      row.lift > 0 &&
      calculatePValue(correlation, observations.length) <= maxPValue,
  }));
}
