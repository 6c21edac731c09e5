import { getDictionary } from './dictionary';
import { isKnownName } from './isKnownName';
import { memoize } from './memoize';
import { createLookupKey, splitNameWords } from './nameWords';

const MAX_FRAGMENT_LENGTH = 40;

const createFragmentKey = memoize((row: string) =>
  row.length > MAX_FRAGMENT_LENGTH || row.includes('(')
    ? null
    : createLookupKey(splitNameWords(row)),
);

/**
 * Joins two rows that a stray comma split ("Sodium, Lauryl Sulfate"): together
 * they are a listed name, and at least one of them is no name on its own.
 */
export function joinBrokenNames(rows: readonly string[]): string[] {
  const { food, skincare } = getDictionary();
  const joinedRows: string[] = [];
  let previousKey: string | null = null;
  for (const row of rows) {
    const key = createFragmentKey(row);
    const joinedKey: string = previousKey && key ? previousKey + key : '';
    const previousRow = joinedRows[joinedRows.length - 1] ?? '';
    const isBroken: boolean =
      (food.entriesByLookupKey.has(joinedKey) ||
        skincare.entriesByLookupKey.has(joinedKey)) &&
      !(isKnownName(previousRow) && isKnownName(row));
    if (isBroken) {
      joinedRows[joinedRows.length - 1] = `${previousRow} ${row}`;
    } else {
      joinedRows.push(row);
    }
    previousKey = isBroken ? null : key;
  }
  return joinedRows;
}
