import { balanceBrackets, hasBrackets, separateBrackets } from './brackets';
import type { Vocabulary } from './dictionary';
import type { IngredientMatch, MatchResult } from './dictionaryTypes';
import { findEntry, findListedEntry } from './findEntry';
import { LEADING_CONNECTIVE } from './labelPhrases';
import { createResult, matchName, mergeResults } from './matchName';
import { memoize } from './memoize';
import { splitItems } from './splitItems';

const QUANTITY = /\b\d{1,4}(?:[.,]\d{1,4})? ?(?:%|(?:m?g|mcg|ml|iu|ppm)\b)/gi;
/** A bracket that gives an origin, a purpose or a denial instead of sub-ingredients. */
const NOTE =
  /^(?:(?:derived |sourced |not )?from|derived|no|not|without|sans|for|to|as|an?|source|issue?s? d[eu]|aus)\b|\b(?:derived|derivative|based|source|origin)$|^[^a-z\u00c0-\uffff]*$/i;
/** UK and EU labels name the allergen after a dairy ingredient: "butter (milk)". */
const ALLERGEN_NOTE = /^(?:cow'?s'? )?(?:milk|lait|leche|milch)$/i;

function hasFlaggedMatch(result: MatchResult): boolean {
  return result.matches.some(({ entry }) => entry.flag);
}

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

/** Matches "milk (oat, soy)" as "oat milk" and "soy milk", if all are listed. */
function matchVarieties(
  headName: string,
  parts: readonly string[],
  vocabulary: Vocabulary,
): MatchResult | undefined {
  const matches: IngredientMatch[] = [];
  for (const part of parts) {
    const labelName = `${part} ${headName}`;
    const entry = hasBrackets(part)
      ? undefined
      : findListedEntry(labelName, vocabulary);
    if (!entry) {
      return undefined;
    }
    matches.push({ entry, labelName });
  }
  return { matches, isRecognized: true };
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
    .filter(text => !NOTE.test(text))
    .filter(text => !(head.isRecognized && ALLERGEN_NOTE.test(text)))
    .flatMap(splitItems);
  const [headName = '', tailName] = outerTexts;
  const [firstPart] = parts;
  if (firstPart === undefined) {
    return addImpliedMatches(head, vocabulary);
  }

  const isSkincare = vocabulary.kind === 'skincare';
  const singleName = tailName
    ? isSkincare &&
      matchInterruptedName(outerTexts, firstPart, head, vocabulary)
    : matchVarieties(headName, parts, vocabulary);
  if (singleName) {
    return addImpliedMatches(singleName, vocabulary);
  }
  // One name after a specific cosmetic ingredient is a synonym or its raw
  // material: "cetyl alcohol (coconut oil)".
  const isSpecific = head.matches.some(({ entry }) => !entry.isGeneric);
  if (isSkincare && isSpecific && parts.length === 1) {
    return head;
  }
  const partResults = parts.map(part => matchIngredient(part, vocabulary));
  return combineCompound(
    parts.length > 1 ? head : addImpliedMatches(head, vocabulary),
    mergeResults(partResults),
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
