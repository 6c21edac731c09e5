import type { LocalDate } from '../diary/localDate';
import type { DiaryRange, DiaryReader } from './diaryRange';
import { createObservations, createWindowMatcher } from './exposureWindow';
import { type Factor, getRecipeFactors } from './factors';
import {
  MIN_EXPOSURE_COUNT,
  type RankedTrigger,
  rankTriggers,
} from './rankTriggers';

interface FactorExposures {
  key: string;
  factor: Factor;
  /** Distinct and ascending. */
  exposureDates: LocalDate[];
}

export interface Suspect extends RankedTrigger {
  /** The factor that names the row. */
  factor: Factor;
  /** The other factors with the same exposure days. */
  companions: Factor[];
  exposureDates: LocalDate[];
}

export interface SuspectList {
  suspects: Suspect[];
  /** Flagged factors used so often that no other days are left to compare. */
  routineFactors: { factor: Factor; isDaily: boolean }[];
}

function isFlagged(factor: Factor): boolean {
  return factor.flagCategory !== null;
}

function collectExposures(diary: DiaryReader, range: DiaryRange) {
  const exposuresByKey = new Map<string, FactorExposures>();
  const exposuresByRecipeId = new Map<string, FactorExposures[]>();

  function registerFactor(factor: Factor): FactorExposures {
    const { key } = factor;
    const exposures = exposuresByKey.get(key) ?? {
      key,
      factor,
      exposureDates: [],
    };
    // An ingredient can be flagged in drinks and not in food.
    if (isFlagged(factor)) {
      exposures.factor = factor;
    }
    exposuresByKey.set(key, exposures);
    return exposures;
  }

  function registerRecipe(recipeId: string): FactorExposures[] {
    const recipe = diary.recipes.get(recipeId);
    const exposures = recipe
      ? getRecipeFactors(recipe).map(registerFactor)
      : [];
    exposuresByRecipeId.set(recipeId, exposures);
    return exposures;
  }

  for (const { date, entries } of range.exposureDays) {
    const dayExposures = new Set(
      entries.flatMap(
        ({ recipeId }) =>
          exposuresByRecipeId.get(recipeId) ?? registerRecipe(recipeId),
      ),
    );
    for (const { exposureDates } of dayExposures) {
      exposureDates.push(date);
    }
  }
  return exposuresByKey;
}

/** The latest Skin Check is ignored, as its day may not be fully logged yet. */
function isUsedDaily(exposureDates: LocalDate[], range: DiaryRange): boolean {
  const checkedDays = range.skinChecks.slice(0, -1);
  return (
    checkedDays.length >= MIN_EXPOSURE_COUNT &&
    checkedDays.every(({ date }) => exposureDates.includes(date))
  );
}

/** A category is omitted when one of its ingredients is in the result. */
function findRoutineFactors(exposures: FactorExposures[], range: DiaryRange) {
  const observations = createObservations(range.skinChecks);
  const matchWindow = createWindowMatcher(observations);
  const routineFactors = exposures.flatMap(({ factor, exposureDates }) => {
    const isDaily = isUsedDaily(exposureDates, range);
    const isAlwaysInWindow =
      Math.min(exposureDates.length, observations.length) >=
        MIN_EXPOSURE_COUNT && matchWindow(exposureDates).every(Boolean);
    return isDaily || isAlwaysInWindow ? { factor, isDaily } : [];
  });
  const coveredCategories = routineFactors
    .filter(({ factor }) => factor.kind !== 'category')
    .map(({ factor }) => factor.flagCategory);
  return routineFactors.filter(
    ({ factor }) =>
      factor.kind !== 'category' ||
      !coveredCategories.includes(factor.flagCategory),
  );
}

/**
 * Lists the rows with a positive lift. Every recognised ingredient is tested,
 * but an unflagged one is listed only when it is significant.
 */
export function findSuspects(
  diary: DiaryReader,
  range: DiaryRange,
): SuspectList {
  const exposuresByKey = collectExposures(diary, range);
  const allExposures = [...exposuresByKey.values()];
  const flaggedExposures = allExposures.filter(item => isFlagged(item.factor));
  // A row is named by its first key, so flagged factors are passed first.
  const suspects = rankTriggers(range.skinChecks, [
    ...flaggedExposures,
    ...allExposures.filter(item => !isFlagged(item.factor)),
  ]).flatMap((row): Suspect[] => {
    const [first, ...others] = row.keys.flatMap(
      key => exposuresByKey.get(key) ?? [],
    );
    if (!first || row.lift <= 0) {
      return [];
    }
    const { factor, exposureDates } = first;
    const isListed =
      row.isSignificant ||
      (isFlagged(factor) && !isUsedDaily(exposureDates, range));
    const companions = others.map(item => item.factor);
    return isListed ? [{ ...row, factor, companions, exposureDates }] : [];
  });

  const listedKeys = new Set(suspects.flatMap(suspect => suspect.keys));
  const routineFactors = findRoutineFactors(
    flaggedExposures.filter(({ key }) => !listedKeys.has(key)),
    range,
  );
  return { suspects, routineFactors };
}
