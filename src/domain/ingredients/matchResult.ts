import type { DictionaryEntry } from './dictionaryTypes';

export interface IngredientMatch {
  entry: DictionaryEntry;
  /** The text on the label that matched `entry`. */
  labelName: string;
}

export interface MatchResult {
  matches: readonly IngredientMatch[];
  isRecognized: boolean;
}

export const NO_MATCH: MatchResult = { matches: [], isRecognized: false };

export function createResult(
  entries: readonly DictionaryEntry[],
  labelName: string,
): MatchResult {
  return {
    matches: entries.map(entry => ({ entry, labelName })),
    isRecognized: entries.length > 0,
  };
}

/** Merges results; recognized when most of them are. */
export function mergeResults(results: readonly MatchResult[]): MatchResult {
  const recognizedCount = results.filter(result => result.isRecognized).length;
  return {
    matches: results.flatMap(result => result.matches),
    isRecognized: recognizedCount * 2 > results.length,
  };
}

export function hasFlaggedMatch(result: MatchResult): boolean {
  return result.matches.some(({ entry }) => entry.flag);
}
