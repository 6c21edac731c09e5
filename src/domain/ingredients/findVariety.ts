import type { Vocabulary } from './dictionary';
import type { DictionaryEntry } from './dictionaryTypes';
import { findEntry, findListedEntry } from './findEntry';

/** Entries that borrow the name of a flagged ingredient: oat milk is not milk. */
const SUBSTITUTE_KEYS = [
  'almond-milk',
  'coconut-milk',
  'oat-milk',
  'plant-based-dairy',
  'rice-milk',
  'soap',
  'soya-milk',
  'sugar-alcohol',
];

/** Finds the substitute for a flagged `baseName`: "cheese" made of "cashews". */
export function findSubstitute(
  baseName: string,
  modifier: string,
  vocabulary: Vocabulary,
): DictionaryEntry | undefined {
  if (!findListedEntry(baseName, vocabulary)?.flag) {
    return undefined;
  }
  const entry = findEntry(`${modifier} ${baseName}`, vocabulary);
  return entry && SUBSTITUTE_KEYS.includes(entry.key) ? entry : undefined;
}

/**
 * Finds the entry of a name whose modifier follows it: "milk" and "oats" give
 * oat milk. Only substitutes match by pattern, since "* cheese" and the like
 * would accept any sub-ingredient as a modifier.
 */
export function findVariety(
  baseName: string,
  modifier: string,
  vocabulary: Vocabulary,
): DictionaryEntry | undefined {
  const baseEntry = findListedEntry(baseName, vocabulary);
  const lastWord = baseName.slice(baseName.lastIndexOf(' ') + 1);
  return (
    findListedEntry(`${modifier} ${baseName}`, vocabulary) ??
    (baseEntry?.isGeneric && lastWord !== baseName
      ? findListedEntry(`${modifier} ${lastWord}`, vocabulary)
      : undefined) ??
    findSubstitute(baseName, modifier, vocabulary)
  );
}
