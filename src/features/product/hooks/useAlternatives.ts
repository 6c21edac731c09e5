import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Product } from '../../../domain/products/product';
import { scoreProduct } from '../../../domain/products/scoreProduct';
import { selectAlternatives } from '../../../domain/products/selectAlternatives';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';

interface AlternativesState {
  alternatives: Product[];
  hasFailed: boolean;
  retry(): void;
}

export function useAlternatives(product: Product): AlternativesState {
  const { api, stores } = useServices();
  const { records, convertCatalogueProduct } = stores.products;
  const isOnline = useIsOnline();
  const { band, flags } = scoreProduct(product);
  const canImprove =
    product.productType !== null && band !== 'unrated' && flags.length > 0;

  const { data, isError, refetch } = useQuery({
    queryKey: ['alternatives', product.id],
    queryFn: ({ signal }) => api.getAlternatives(product.id, signal),
    enabled: canImprove && isOnline,
  });
  const parsedCandidates = useMemo(
    () => data?.map(convertCatalogueProduct) ?? [],
    [data, convertCatalogueProduct],
  );

  // The user can edit a candidate while this screen stays mounted below it.
  useStore(records.revision);
  const candidates = parsedCandidates.map(candidate => {
    const override = records.get(candidate.id)?.override ?? null;
    return override === candidate.override
      ? candidate
      : { ...candidate, override };
  });

  return {
    alternatives: canImprove ? selectAlternatives(product, candidates) : [],
    hasFailed: canImprove && isOnline && isError && !data,
    retry: () => refetch(),
  };
}
