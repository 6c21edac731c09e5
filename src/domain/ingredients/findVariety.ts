import type { Vocabulary } from './dictionary';
import type { DictionaryEntry } from './dictionaryTypes';
import { findEntry, findJoinedEntry, findListedEntry } from './findEntry';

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

/** The names that a substitute can borrow. */
const SUBSTITUTED_NAME = /(?:milk|cream|cheese|yog\w+|syrup|oil|butter)s?$/i;

/** Finds the substitute for a flagged `baseName`: "cheese" made of "cashews". */
export function findSubstitute(
  baseName: string,
  modifier: string,
  vocabulary: Vocabulary,
): DictionaryEntry | undefined {
  if (
    !SUBSTITUTED_NAME.test(baseName) ||
    !findListedEntry(baseName, vocabulary)?.flag
  ) {
    return undefined;
  }
  const entry = findEntry(`${modifier} ${baseName}`, vocabulary);
  return entry && SUBSTITUTE_KEYS.includes(entry.key) ? entry : undefined;
}

/** The modifier replaces the first words of a class: "vegetable oil" of "coconut". */
function findClassMember(
  baseName: string,
  modifier: string,
  vocabulary: Vocabulary,
): DictionaryEntry | undefined {
  const spaceIndex = baseName.lastIndexOf(' ');
  return spaceIndex > 0 && findListedEntry(baseName, vocabulary)?.isGeneric
    ? findJoinedEntry(modifier, baseName.slice(spaceIndex + 1), vocabulary)
    : undefined;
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
  return (
    findJoinedEntry(modifier, baseName, vocabulary) ??
    findClassMember(baseName, modifier, vocabulary) ??
    findSubstitute(baseName, modifier, vocabulary)
  );
}
