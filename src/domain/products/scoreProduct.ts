import { calculateScore } from '../scoring/calculateScore';
import type { ScoreResult } from '../scoring/types';
import { getIngredients, type Product } from './product';

// Products are immutable, so object identity is a valid cache key.
const resultCache = new WeakMap<Product, ScoreResult>();

export function scoreProduct(product: Product): ScoreResult {
  const result =
    resultCache.get(product) ??
    calculateScore({ ...product, ingredients: getIngredients(product) });
  resultCache.set(product, result);
  return result;
}

/** Returns null for an unrated result, whose number is never shown. */
export function getDisplayScore(result: ScoreResult): number | null {
  return result.band === 'unrated' ? null : result.score;
}
