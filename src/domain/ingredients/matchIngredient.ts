import { balanceBrackets, hasBrackets, separateBrackets } from './brackets';
import type { Vocabulary } from './dictionary';
import { findEntry, findListedEntry } from './findEntry';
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
import { splitItems } from './splitItems';

const QUANTITY = /\b\d{1,4}(?:[.,]\d{1,4})? ?(?:%|(?:m?g|mcg|ml|iu|ppm)\b)/gi;
/** A whole bracket that gives an origin or a denial instead of sub-ingredients. */
const BRACKET_NOTE =
  /^(?:derived|sourced|from|no|not|without|sans|issue?s? d[eu]|aus)\b/i;
/** One item of a bracket that gives a purpose, an origin or only a number. */
const ITEM_NOTE =
  /^(?:for|to|as|an?(?! (?:blend|mix))|source)\b|\b(?:derived|derivative|based|source|origin)$|^[^a-z\u00c0-\uffff]*$/i;
/** UK and EU labels name the allergen after a dairy ingredient: "butter (milk)". */
const ALLERGEN_NOTE = /^(?:cow'?s'? )?(?:milk|lait|leche|milch)$/i;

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
  if (headName === '' || hasBrackets(part)) {
    return undefined;
  }
  const headEntry = findListedEntry(headName, vocabulary);
  const names = [`${part} ${headName}`];
  if (headEntry?.isGeneric) {
    names.push(`${part} ${headName.split(' ').pop()}`);
  }
  if (!matchIngredient(part, vocabulary).isRecognized) {
    names.push(`${headName} ${part}`);
  }
  const entries = names.flatMap(
    name => findListedEntry(name, vocabulary) ?? [],
  );
  return entries[0] && createResult([entries[0]], `${headName} (${part})`);
}

/** Returns undefined unless every part is a variety of the head. */
function matchVarieties(
  headName: string,
  parts: readonly string[],
  vocabulary: Vocabulary,
) {
  const varieties: MatchResult[] = [];
  for (const part of parts) {
    const variety = matchVariety(headName, part, vocabulary);
    if (!variety) {
      return undefined;
    }
    varieties.push(variety);
  }
  return mergeResults(varieties);
}

/** Matches "Cocos nucifera (coconut) oil" by either of its two names. */
function matchInterruptedName(
  [before = '', after = '']: readonly string[],
  commonName: string,
  head: MatchResult,
  vocabulary: Vocabulary,
): MatchResult | undefined {
  const entry =
    findEntry(`${before} ${after}`, vocabulary) ??
    (hasFlaggedMatch(head)
      ? undefined
      : findListedEntry(`${commonName} ${after}`, vocabulary));
  return entry && createResult([entry], `${before} (${commonName}) ${after}`);
}

/** Drops whichever of a compound and its parts the other accounts for. */
function combineCompound(head: MatchResult, parts: MatchResult): MatchResult {
  const coveredKeys = head.matches.flatMap(({ entry }) => entry.madeFrom ?? []);
  const hasFlaggedPart = hasFlaggedMatch(parts);
  return {
    matches: [
      ...head.matches.filter(
        ({ entry }) => !(entry.isGeneric && hasFlaggedPart),
      ),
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
  const parts = innerTexts
    .filter(text => !BRACKET_NOTE.test(text))
    .filter(text => !(head.isRecognized && ALLERGEN_NOTE.test(text)))
    .flatMap(splitItems)
    .filter(part => !ITEM_NOTE.test(part));
  const [headName = '', tailName] = outerTexts;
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
  const varieties = matchVarieties(tailName ? '' : headName, parts, vocabulary);
  if (varieties) {
    return addImpliedMatches(varieties, vocabulary);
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
  return combineCompound(
    parts.length > 1 ? head : addImpliedMatches(head, vocabulary),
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
  const result = matchItem(
    balanceBrackets(row.replace(QUANTITY, '')),
    vocabulary,
  );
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
