import { normalizeBarcode } from '../barcodes/normalizeBarcode';
import type { Product } from '../products/product';
import { parseBarcodeQuery, splitTerms } from './queryTerms';

/** `food` includes drinks. */
export type CategoryFilter = 'all' | 'food' | 'skincare';

const suffixCache = new WeakMap<Product, string[]>();

/** Returns the text from each word on, joined, so "kitkat" prefixes "Kit Kat". */
function getSearchableSuffixes(product: Product): string[] {
  let suffixes = suffixCache.get(product);
  if (!suffixes) {
    const words = splitTerms(`${product.brand ?? ''} ${product.name}`);
    suffixes = words.map((_, index) => words.slice(index).join(''));
    suffixCache.set(product, suffixes);
  }
  return suffixes;
}

export function matchesCategoryFilter(
  product: Product,
  filter: CategoryFilter,
): boolean {
  return (
    filter === 'all' ||
    (product.category === 'skincare') === (filter === 'skincare')
  );
}

function matchesBarcode(product: Product, barcode: string | null): boolean {
  return (
    barcode !== null && normalizeBarcode(product.barcode ?? '') === barcode
  );
}

/** Finds products by word prefixes in any order, or by barcode. Shortest name first. */
export function searchStoredProducts(
  products: Product[],
  query: string,
  filter: CategoryFilter,
): Product[] {
  const terms = splitTerms(query);
  const joinedQuery = terms.join('');
  if (!joinedQuery) {
    return [];
  }
  const barcode = parseBarcodeQuery(query);
  return products
    .filter(product => {
      const suffixes = getSearchableSuffixes(product);
      const matchesTerm = (term: string) =>
        suffixes.some(suffix => suffix.startsWith(term));
      return (
        matchesCategoryFilter(product, filter) &&
        (terms.every(matchesTerm) ||
          matchesTerm(joinedQuery) ||
          matchesBarcode(product, barcode))
      );
    })
    .sort((first, second) => first.name.length - second.name.length);
}
