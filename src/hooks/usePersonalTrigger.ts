import { useDeferredValue, useMemo } from 'react';
import type { Product } from '../domain/products/product';
import { scoreProduct } from '../domain/products/scoreProduct';
import { extractFactors } from '../domain/triggers/factors';
import { findPersonalTrigger } from '../domain/triggers/findPersonalTrigger';
import { type GetDiaryAnalysis, useDiaryAnalysis } from './useDiaryAnalysis';

/**
 * Returns the factor of `product` that stands out in the diary; `key` is the
 * triggerKey of the Insights route. The diary is analyzed in a deferred render,
 * after the screen has been shown, so the first render returns null.
 */
export function usePersonalTrigger(
  product: Product,
): { key: string; label: string } | null {
  const getAnalysis = useDeferredValue<GetDiaryAnalysis | null>(
    useDiaryAnalysis(),
    null,
  );
  return useMemo(() => {
    if (!getAnalysis) {
      return null;
    }
    const factors = extractFactors(scoreProduct(product), product.category);
    const factor = findPersonalTrigger(
      factors.map(({ key }) => key),
      getAnalysis,
    )?.factor;
    return factor ? { key: factor.key, label: factor.name } : null;
  }, [getAnalysis, product]);
}
