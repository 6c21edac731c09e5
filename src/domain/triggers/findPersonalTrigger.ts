import type { DiaryAnalysis, RangeDayCount } from './analyzeDiary';
import type { Factor } from './factors';

/** The ranges to search, in order: the default range of Insights is first. */
const SEARCH_ORDER: readonly RangeDayCount[] = [30, 90, 7];

export interface PersonalTrigger {
  factor: Factor;
  /** The range in which `factor` is significant. */
  dayCount: RangeDayCount;
}

/**
 * Finds one of `factorKeys` in a significant row. A row with flagged factors
 * matches only by those: the water in a milkshake is not a trigger of tea.
 */
export function findPersonalTrigger(
  factorKeys: readonly string[],
  getAnalysis: (dayCount: RangeDayCount) => DiaryAnalysis,
): PersonalTrigger | null {
  for (const dayCount of SEARCH_ORDER) {
    const [suspect] = getAnalysis(dayCount).suspects;
    if (!suspect?.isSignificant) {
      continue;
    }
    const isRowFlagged = suspect.factor.flagCategory !== null;
    const factor = [suspect.factor, ...suspect.companions].find(
      ({ key, flagCategory }) =>
        factorKeys.includes(key) && (flagCategory !== null || !isRowFlagged),
    );
    if (factor) {
      return { factor, dayCount };
    }
  }
  return null;
}
