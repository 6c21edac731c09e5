import { distance } from 'fastest-levenshtein';

import type { ProductCategory } from '../scoring/types';
import { getEntryNames, getVocabulary, type Vocabulary } from './dictionary';
import { matchIngredient } from './matchIngredient';
import { memoize } from './memoize';
import { normalizeName } from './normalizeName';

interface Candidate {
  name: string;
  normalizedName: string;
  entryKey: string;
  isAlias: boolean;
  isNeutral: boolean;
}

const MIN_NEAR_MATCH_LENGTH = 4;
const CHARACTERS_PER_EDIT = 4;
const MAX_EDIT_DISTANCE = 3;

/**
 * Every listed name: display names before aliases, then those that affect a
 * result before neutral ones, then shortest first.
 */
const getCandidates = memoize((vocabulary: Vocabulary): readonly Candidate[] =>
  [...vocabulary.entriesByKey.values()]
    .flatMap(entry =>
      getEntryNames(entry).map((name, index) => ({
        name: name.charAt(0).toUpperCase() + name.slice(1),
        normalizedName: normalizeName(name),
        entryKey: entry.key,
        isAlias: index > 0,
        isNeutral: !entry.flag && !entry.benefit,
      })),
    )
    .sort(
      (first, second) =>
        Number(first.isAlias) - Number(second.isAlias) ||
        Number(first.isNeutral) - Number(second.isNeutral) ||
        first.name.length - second.name.length,
    ),
);

/**
 * Returns at most `limit` names, one per entry. Display names precede aliases;
 * within each, names that start with `prefix` precede those with a later word that does.
 */
export function suggestIngredientNames(
  prefix: string,
  category: ProductCategory,
  limit: number,
): string[] {
  const query = normalizeName(prefix);
  if (query === '') {
    return [];
  }
  const candidates = getCandidates(getVocabulary(category));
  const laterWord = ` ${query}`;
  const namesByKey = new Map<string, string>();
  const matches = [
    ...candidates.filter(item => item.normalizedName.startsWith(query)),
    ...candidates.filter(item => item.normalizedName.includes(laterWord)),
  ].sort((first, second) => Number(first.isAlias) - Number(second.isAlias));
  for (const { entryKey, name } of matches) {
    if (!namesByKey.has(entryKey)) {
      namesByKey.set(entryKey, name);
    }
  }
  return [...namesByKey.values()].slice(0, limit);
}

/** Returns the listed name nearest to an unrecognized text, or null. */
export function findNearMatch(
  text: string,
  category: ProductCategory,
): string | null {
  const vocabulary = getVocabulary(category);
  const query = normalizeName(text);
  if (
    query.length < MIN_NEAR_MATCH_LENGTH ||
    matchIngredient(text, vocabulary).isRecognized
  ) {
    return null;
  }
  let maxDistance = Math.min(
    MAX_EDIT_DISTANCE,
    Math.round(query.length / CHARACTERS_PER_EDIT),
  );
  let nearestName: string | null = null;
  for (const { name, normalizedName } of getCandidates(vocabulary)) {
    if (Math.abs(normalizedName.length - query.length) > maxDistance) {
      continue;
    }
    const editDistance = distance(query, normalizedName);
    if (editDistance <= maxDistance) {
      nearestName = name;
      maxDistance = editDistance - 1;
    }
  }
  return nearestName;
}
