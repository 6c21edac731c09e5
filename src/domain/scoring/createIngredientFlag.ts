import { getFinding } from '../ingredients/dictionary';
import type { DictionaryEntry, FlagRule } from '../ingredients/dictionaryTypes';
import type { IngredientMatch } from '../ingredients/matchResult';
import type { Flag, ProductCategory } from './types';

const POINTS_PER_RATING = 3;
export const LAST_FULL_WEIGHT_POSITION = 5;
const MIN_CLOGGING_RATING = 3;

function formatRatingReason(rating: number): string {
  return rating >= MIN_CLOGGING_RATING
    ? `May clog pores; rated ${rating} of 5`
    : `Low clogging risk; rated ${rating} of 5`;
}

export function getFlagRule(
  entry: DictionaryEntry,
  productCategory: ProductCategory,
): FlagRule | undefined {
  return (productCategory === 'drink' && entry.drinkFlag) || entry.flag;
}

/** Returns null when the entry costs no points in this product category. */
export function createIngredientFlag(
  { entry, labelName }: IngredientMatch,
  position: number,
  productCategory: ProductCategory,
): Flag | null {
  const rule = getFlagRule(entry, productCategory);
  if (!rule) {
    return null;
  }
  const rating = 'rating' in rule ? rule.rating : null;
  const fullPoints =
    'rating' in rule ? rule.rating * POINTS_PER_RATING : rule.weight;
  const isHalved = position > LAST_FULL_WEIGHT_POSITION;
  const finding = getFinding(rule.finding);
  return {
    // Listed instead of spread: a spread is several times slower without a JIT.
    category: finding.category,
    explanation: finding.explanation,
    evidence: finding.evidence,
    source: finding.source,
    key: entry.key,
    ingredient: entry.name,
    labelName,
    points: isHalved ? Math.ceil(fullPoints / 2) : fullPoints,
    fullPoints,
    position,
    isHalved,
    comedogenicRating: rating,
    reason: rating === null ? finding.reason : formatRatingReason(rating),
    description: entry.description ?? entry.name,
  };
}
