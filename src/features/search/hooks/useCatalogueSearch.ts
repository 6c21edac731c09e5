import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Product } from '../../../domain/products/product';
import type { CategoryFilter } from '../../../domain/search/searchStoredProducts';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';

const RETRY_INTERVAL_MS = 5000;

/** Carries its own query, because it stays on screen while the next one loads. */
interface SearchPage {
  query: string;
  correctedQuery: string | null;
  nextOffset: number | null;
  products: Product[];
}

export function useCatalogueSearch(
  query: string,
  filter: CategoryFilter,
): UseInfiniteQueryResult<InfiniteData<SearchPage>> {
  const { api, stores } = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: ['search', query, filter],
    enabled: isOnline && query !== '',
    initialPageParam: 0,
    async queryFn({ pageParam, signal }): Promise<SearchPage> {
      const category = filter === 'all' ? undefined : filter;
      const { results, ...page } = await api.searchProducts(
        { q: query, category, offset: pageParam },
        signal,
      );
      return {
        ...page,
        query,
        products: results.map(stores.products.convertCatalogueProduct),
      };
    },
    getNextPageParam: page => page.nextOffset,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      isFocused &&
      state.errorUpdatedAt > state.dataUpdatedAt &&
      RETRY_INTERVAL_MS,
  });
}
