import { useMemo } from 'react';
import {
  type EntryKind,
  getEntryKind,
  rankProductIds,
} from '../../../domain/diary/entries';
import type { Product } from '../../../domain/products/product';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { useDaysSnapshot } from './useDaysSnapshot';

const RECENT_DAY_COUNT = 30;
const MAX_LOGGED_PRODUCT_COUNT = 25;

/** Returns the products logged most often lately, then those only viewed. */
export function useRecentProducts(kind: EntryKind): Product[] {
  const { products } = useServices().stores;
  const days = useDaysSnapshot(useToday(), RECENT_DAY_COUNT);
  return useMemo(() => {
    const loggedIds = rankProductIds(
      days.flatMap(day => day.entries).filter(entry => entry.kind === kind),
    ).slice(0, MAX_LOGGED_PRODUCT_COUNT);
    return [...new Set([...loggedIds, ...products.recentIds.getState()])]
      .flatMap(id => products.records.get(id) ?? [])
      .filter(product => getEntryKind(product.category) === kind);
  }, [days, kind, products]);
}
