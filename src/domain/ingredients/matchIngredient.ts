import { balanceBrackets, hasBrackets, separateBrackets } from './brackets';
import type { Vocabulary } from './dictionary';
import type { IngredientMatch, MatchResult } from './dictionaryTypes';
import { matchName, mergeResults, NO_MATCH } from './matchName';
import { splitItems } from './splitItems';

const PERCENTAGE = /\d+(?:[.,]\d+)? ?%/g;

function matchItem(text: string, vocabulary: Vocabulary): MatchResult {
  if (!hasBrackets(text)) {
    return matchName(text.trim(), vocabulary);
  }
  const { outerTexts, innerTexts } = separateBrackets(text);
  const head = matchName(outerTexts.join(' ').trim(), vocabulary);
  const parts = innerTexts.flatMap(splitItems);
  const inner = parts.length
    ? mergeResults(parts.map(part => matchItem(part, vocabulary)))
    : NO_MATCH;
  return {
    matches: [...head.matches, ...inner.matches],
    isRecognized: head.isRecognized || inner.isRecognized,
  };
}

export function matchIngredient(
  text: string,
  vocabulary: Vocabulary,
): MatchResult {
  const result = matchItem(
    balanceBrackets(text.replace(PERCENTAGE, '')),
    vocabulary,
  );
  const matches = new Map<string, IngredientMatch>();
  for (const match of result.matches) {
    if (!matches.has(match.entry.key)) {
      matches.set(match.entry.key, match);
    }
  }
  return { ...result, matches: [...matches.values()] };
}
