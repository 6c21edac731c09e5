import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { ApiError } from '../../../api/ApiError';
import { hasUserContent, type Product } from '../../../domain/products/product';
import {
  type CategoryFilter,
  searchStoredProducts,
} from '../../../domain/search/searchStoredProducts';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { useCatalogueSearch } from './useCatalogueSearch';
import { useDebouncedText } from './useDebouncedText';

const DEBOUNCE_DELAY_MS = 300;

export type SearchFailure =
  'offline' | 'unreachable' | 'slow' | 'rateLimited' | 'serverError';

export interface ProductSearch {
  products: Product[];
  /** The query that `products` match, which lags behind the typed one. */
  matchedQuery: string;
  isCorrected: boolean;
  /** True until the first result; later queries keep the previous one up. */
  isLoading: boolean;
  hasNextPage: boolean;
  failure: SearchFailure | null;
  loadNextPage(): void;
  retry(): void;
}

function classifyFailure(error: unknown): SearchFailure {
  if (!(error instanceof ApiError) || error.kind === 'unreachable') {
    return 'unreachable';
  }
  if (error.kind === 'timeout') {
    return 'slow';
  }
  return error.status === 429 ? 'rateLimited' : 'serverError';
}

/** Searches the catalogue and the user's products, or the phone alone on failure. */
export function useProductSearch(
  typedQuery: string,
  filter: CategoryFilter,
): ProductSearch {
  const { records } = useServices().stores.products;
  const revision = useStore(records.revision);
  const isOnline = useIsOnline();
  const query = useDebouncedText(typedQuery, DEBOUNCE_DELAY_MS);
  const search = useCatalogueSearch(query, filter);

  // `error` resets while a retry runs, so the last one is kept to show meanwhile.
  const [lastError, setLastError] = useState(search.error);
  if (search.error && search.error !== lastError) {
    setLastError(search.error);
  }
  const hasFailed = search.errorUpdatedAt > search.dataUpdatedAt;
  const requestFailure = hasFailed ? classifyFailure(lastError) : null;
  const failure = isOnline ? requestFailure : 'offline';
  const pages =
    failure && search.isPlaceholderData ? undefined : search.data?.pages;
  const [firstPage] = pages ?? [];

  const products = useMemo(() => {
    if (!pages?.[0]) {
      return failure
        ? searchStoredProducts(records.getAll(), query, filter)
        : [];
    }
    const userProducts = records.getAll().filter(hasUserContent);
    const candidates = [
      ...searchStoredProducts(userProducts, pages[0].query, filter),
      ...searchStoredProducts(
        userProducts,
        pages[0].correctedQuery ?? '',
        filter,
      ),
      ...pages.flatMap(page => page.products),
    ];
    return [
      ...new Map(candidates.map(product => [product.id, product])).values(),
    ];
    // eslint-disable-next-line react-hooks/exhaustive-deps -- revision tracks the contents of records
  }, [pages, failure, query, filter, records, revision]);

  return {
    products,
    matchedQuery: firstPage?.correctedQuery ?? firstPage?.query ?? query,
    isCorrected: !!firstPage?.correctedQuery,
    isLoading: query === '' || (!firstPage && !failure),
    hasNextPage: search.hasNextPage && !failure,
    failure,
    loadNextPage() {
      if (search.hasNextPage && !search.isFetching && !failure) {
        void search.fetchNextPage();
      }
    },
    retry: () => search.refetch(),
  };
}
