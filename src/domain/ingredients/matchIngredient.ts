import { type BracketItem, splitBracketItems } from './bracketItems';
import { balanceBrackets, hasBrackets, separateBrackets } from './brackets';
import type { Vocabulary } from './dictionary';
import { findEntry, findJoinedEntry } from './findEntry';
import { findSubstitute, findVariety } from './findVariety';
import { LEADING_CONNECTIVE } from './labelPhrases';
import { matchName } from './matchName';
import {
  createResult,
  hasFlaggedMatch,
  type IngredientMatch,
  type MatchResult,
  mergeResults,
  NO_MATCH,
} from './matchResult';
import { memoize } from './memoize';
import { removeQuantities } from './removeQuantities';

const MODIFIER_SEPARATOR = / (?:and\/or|and|or) /i;
const WATER = /\bwater$/i;

/** Adds what a compound such as "milk chocolate" always contains. */
function addImpliedMatches(result: MatchResult, vocabulary: Vocabulary) {
  if (!result.matches.some(({ entry }) => entry.contains)) {
    return result;
  }
  const impliedMatches = result.matches.flatMap(({ entry, labelName }) =>
    (entry.contains ?? []).flatMap(key => {
      const impliedEntry = vocabulary.entriesByKey.get(key);
      return impliedEntry ? [{ entry: impliedEntry, labelName }] : [];
    }),
  );
  return { ...result, matches: [...result.matches, ...impliedMatches] };
}

/** Matches the text around the brackets: one name, or names that lack a comma. */
function matchHead(outerTexts: readonly string[], vocabulary: Vocabulary) {
  const names = outerTexts.filter(text => text !== '');
  const name = names.join(' ');
  const whole = matchName(name, vocabulary);
  return whole.isRecognized || names.length < 2
    ? whole
    : mergeResults(
        names.map(text =>
          matchName(text.replace(LEADING_CONNECTIVE, ''), vocabulary),
        ),
      );
}

/**
 * Matches a part that completes the head's name, as in "milk (oat)",
 * "vegetable oils (coconut)" and "glyceryl stearate (SE)".
 */
function matchVariety(
  headName: string,
  part: string,
  vocabulary: Vocabulary,
): MatchResult | undefined {
  if (hasBrackets(part)) {
    return undefined;
  }
  const entry =
    findVariety(headName, part, vocabulary) ??
    (matchIngredient(part, vocabulary).isRecognized
      ? undefined
      : findJoinedEntry(headName, part, vocabulary));
  return entry && createResult([entry], `${headName} (${part})`);
}

/** Returns undefined unless every sub-ingredient is a variety of the head. */
function matchVarieties(
  headName: string,
  items: readonly BracketItem[],
  vocabulary: Vocabulary,
) {
  const varieties: MatchResult[] = [];
  for (const { text, isNote } of items) {
    for (const part of text.split(MODIFIER_SEPARATOR)) {
      const variety = matchVariety(headName, part, vocabulary);
      if (variety) {
        varieties.push(variety);
      } else if (!isNote) {
        return undefined;
      }
    }
  }
  return varieties.length > 0 ? mergeResults(varieties) : undefined;
}

/** Matches the head of "milk (water, oats, salt)" by its main sub-ingredient. */
function matchSubstitute(
  headName: string,
  parts: readonly string[],
  vocabulary: Vocabulary,
): MatchResult | undefined {
  const mainPart = parts.find(part => !WATER.test(part))?.split('(', 1)[0];
  const entry = mainPart && findSubstitute(headName, mainPart, vocabulary);
  return entry ? createResult([entry], headName) : undefined;
}

/** Matches "Cocos nucifera (coconut) oil" by either of its two names. */
function matchInterruptedName(
  [before = '', after = '', nextName]: readonly string[],
  commonName: string,
  head: MatchResult,
  vocabulary: Vocabulary,
): MatchResult | undefined {
  // A third name means that commas are missing, and `head` holds every name.
  if (nextName && hasFlaggedMatch(head)) {
    return undefined;
  }
  const entry =
    findEntry(`${before} ${after}`, vocabulary) ??
    (hasFlaggedMatch(head)
      ? undefined
      : findJoinedEntry(commonName, after, vocabulary));
  return entry && createResult([entry], `${before} (${commonName}) ${after}`);
}

/** Drops a class name that a flagged sub-ingredient specifies: "sugars (honey)". */
function removeGenericMatches(head: MatchResult, parts: MatchResult) {
  return hasFlaggedMatch(parts)
    ? { ...head, matches: head.matches.filter(({ entry }) => !entry.isGeneric) }
    : head;
}

/** Joins a compound and the sub-ingredients that its points do not cover. */
function combineCompound(head: MatchResult, parts: MatchResult): MatchResult {
  const coveredKeys = head.matches.flatMap(({ entry }) => entry.madeFrom ?? []);
  return {
    matches: [
      ...head.matches,
      ...parts.matches.filter(({ entry }) => !coveredKeys.includes(entry.key)),
    ],
    isRecognized: head.isRecognized || parts.isRecognized,
  };
}

function matchCompound(
  outerTexts: readonly string[],
  innerTexts: readonly string[],
  vocabulary: Vocabulary,
): MatchResult {
  const head = matchHead(outerTexts, vocabulary);
  const items = splitBracketItems(innerTexts, head.isRecognized);
  const [headName = '', tailName] = outerTexts;
  const varieties =
    headName && !tailName && matchVarieties(headName, items, vocabulary);
  if (varieties) {
    return addImpliedMatches(varieties, vocabulary);
  }
  const parts = items.filter(item => !item.isNote).map(item => item.text);
  const [firstPart] = parts;
  if (firstPart === undefined) {
    return addImpliedMatches(head, vocabulary);
  }

  const isSkincare = vocabulary.kind === 'skincare';
  const interruptedName =
    isSkincare &&
    tailName &&
    matchInterruptedName(outerTexts, firstPart, head, vocabulary);
  if (interruptedName) {
    return interruptedName;
  }
  // One name after a specific cosmetic ingredient is a synonym or its raw
  // material: "cetyl alcohol (coconut oil)".
  const isSpecific = head.matches.some(({ entry }) => !entry.isGeneric);
  if (isSkincare && isSpecific && parts.length === 1) {
    return head;
  }
  const partsResult = mergeResults(
    parts.map(part => matchIngredient(part, vocabulary)),
  );
  // The common name in "Cocos nucifera (coconut) xyz" does not identify it.
  if (isSkincare && tailName && !hasFlaggedMatch(partsResult)) {
    return head.isRecognized || hasFlaggedMatch(head) ? head : NO_MATCH;
  }
  const compound =
    matchSubstitute(headName, parts, vocabulary) ??
    removeGenericMatches(head, partsResult);
  // One part is a remark, not a full recipe: "chocolate (70% cocoa)".
  return combineCompound(
    parts.length > 1 ? compound : addImpliedMatches(compound, vocabulary),
    partsResult,
  );
}

function matchItem(item: string, vocabulary: Vocabulary): MatchResult {
  const text = item.trim().replace(LEADING_CONNECTIVE, '');
  if (hasBrackets(text)) {
    const { outerTexts, innerTexts } = separateBrackets(text);
    return matchCompound(outerTexts, innerTexts, vocabulary);
  }
  return addImpliedMatches(matchName(text, vocabulary), vocabulary);
}

function matchRow(row: string, vocabulary: Vocabulary): MatchResult {
  const result = matchItem(balanceBrackets(removeQuantities(row)), vocabulary);
  if (result.matches.length < 2) {
    return result;
  }
  const matchesByKey = new Map<string, IngredientMatch>();
  for (const match of result.matches) {
    if (!matchesByKey.has(match.entry.key)) {
      matchesByKey.set(match.entry.key, match);
    }
  }
  return { ...result, matches: [...matchesByKey.values()] };
}

const getRowMatcher = memoize((vocabulary: Vocabulary) =>
  memoize((row: string) => matchRow(row, vocabulary)),
);

/** Matches one row and its sub-ingredients; each entry appears once. */
export function matchIngredient(
  row: string,
  vocabulary: Vocabulary,
): MatchResult {
  return getRowMatcher(vocabulary)(row);
}
