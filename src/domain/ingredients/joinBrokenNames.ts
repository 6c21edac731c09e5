import { getDictionary } from './dictionary';
import { isKnownName } from './isKnownName';
import { memoize } from './memoize';
import { createLookupKey, splitNameWords } from './nameWords';

const MAX_FRAGMENT_LENGTH = 40;

function isListedKey(lookupKey: string): boolean {
  const { food, skincare } = getDictionary();
  return (
    skincare.entriesByLookupKey.has(lookupKey) ||
    food.entriesByLookupKey.has(lookupKey)
  );
}

/** Returns null for a row that cannot be part of a name. */
const createFragment = memoize((row: string) => {
  if (row.length > MAX_FRAGMENT_LENGTH || row.includes('(')) {
    return null;
  }
  const key = createLookupKey(splitNameWords(row));
  return key === '' ? null : { row, key, isListed: isListedKey(key) };
});

type Fragment = ReturnType<typeof createFragment>;

function isBrokenName(first: Fragment, second: Fragment): boolean {
  return (
    first !== null &&
    second !== null &&
    !(first.isListed && second.isListed) &&
    isListedKey(first.key + second.key) &&
    !(isKnownName(first.row) && isKnownName(second.row))
  );
}

/**
 * Joins two rows that a stray comma split ("Sodium, Lauryl Sulfate"): together
 * they are a listed name, and at least one of them is no name on its own.
 */
export function joinBrokenNames(rows: readonly string[]): string[] {
  const joinedRows: string[] = [];
  let previousFragment: Fragment = null;
  for (const row of rows) {
    const fragment = createFragment(row);
    if (isBrokenName(previousFragment, fragment)) {
      joinedRows.push(`${joinedRows.pop()} ${row}`);
      previousFragment = null;
    } else {
      joinedRows.push(row);
      previousFragment = fragment;
    }
  }
  return joinedRows;
}
