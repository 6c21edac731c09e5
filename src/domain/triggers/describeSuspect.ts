import { addLocalDays, type LocalDate } from '../diary/localDate';
import type { DiaryRange, DiaryReader } from './diaryRange';
import {
  compareSeverity,
  createObservations,
  createWindowMatcher,
  type SeverityComparison,
  WINDOW_OFFSETS,
} from './exposureWindow';
import { getRecipeFactors } from './factors';
import type { Suspect } from './findSuspects';
import { calculateTagEffects } from './tagEffects';

const MIN_CONFOUNDER_LIFT = 0.5;
/** The share of a window's Skin Checks that must have the tag. */
const MIN_CONFOUNDER_OVERLAP = 0.5;

export interface Exposure {
  date: LocalDate;
  /** One per day of the window; null without a Skin Check. */
  followingSeverities: (number | null)[];
}

export interface SuspectDetails {
  comparison: SeverityComparison;
  /** Newest first. */
  exposures: Exposure[];
  /** The products that contained the suspect, most often logged first. */
  sources: { productId: string; dayCount: number }[];
  /** Tags that go with worse skin and cover much of the suspect's window. */
  confounders: { label: string; overlapCount: number }[];
}

function findSources(diary: DiaryReader, range: DiaryRange, factorKey: string) {
  const dayCounts = new Map<string, number>();
  for (const { entries } of range.exposureDays) {
    const sourceEntries = entries.filter(({ recipeId }) => {
      const recipe = diary.recipes.get(recipeId);
      return (
        recipe && getRecipeFactors(recipe).some(({ key }) => key === factorKey)
      );
    });
    for (const productId of new Set(
      sourceEntries.map(entry => entry.productId),
    )) {
      dayCounts.set(productId, (dayCounts.get(productId) ?? 0) + 1);
    }
  }
  return [...dayCounts]
    .map(([productId, dayCount]) => ({ productId, dayCount }))
    .sort((first, second) => second.dayCount - first.dayCount);
}

function findConfounders(range: DiaryRange, membership: boolean[]) {
  const windowChecks = range.skinChecks.filter((_, index) => membership[index]);
  return calculateTagEffects(range)
    .filter(({ lift }) => lift >= MIN_CONFOUNDER_LIFT)
    .map(({ label, dates }) => ({
      label,
      overlapCount: windowChecks.filter(({ date }) => dates.has(date)).length,
    }))
    .filter(
      ({ overlapCount }) =>
        overlapCount >= windowChecks.length * MIN_CONFOUNDER_OVERLAP,
    );
}

/** `suspect` must come from findSuspects for the same `range`. */
export function describeSuspect(
  diary: DiaryReader,
  range: DiaryRange,
  { factor, exposureDates }: Suspect,
): SuspectDetails {
  const observations = createObservations(range.skinChecks);
  const membership = createWindowMatcher(observations)(exposureDates);
  const comparison = compareSeverity(observations, membership);
  if (!comparison) {
    throw new Error(`suspect "${factor.key}" has no lift in range`);
  }
  const severitiesByDate = new Map(
    range.skinChecks.map(({ date, severity }) => [date, severity]),
  );
  const exposures = exposureDates.map(date => ({
    date,
    followingSeverities: WINDOW_OFFSETS.map(
      offset => severitiesByDate.get(addLocalDays(date, offset)) ?? null,
    ),
  }));
  return {
    comparison,
    exposures: exposures.reverse(),
    sources: findSources(diary, range, factor.key),
    confounders: findConfounders(range, membership),
  };
}
