import type { Product } from './product';
import { scoreProduct } from './scoreProduct';

const MAX_ALTERNATIVE_COUNT = 3;

/** Returns the best rated candidates that outscore `product`; ties keep their order. */
export function selectAlternatives(
  product: Product,
  candidates: readonly Product[],
): Product[] {
  const { score: currentScore } = scoreProduct(product);
  return candidates
    .filter(candidate => {
      const { score, band, strongCloggerCount } = scoreProduct(candidate);
      return (
        score > currentScore && band !== 'unrated' && strongCloggerCount === 0
      );
    })
    .sort(
      (first, second) => scoreProduct(second).score - scoreProduct(first).score,
    )
    .slice(0, MAX_ALTERNATIVE_COUNT);
}
