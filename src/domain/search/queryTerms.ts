import { normalizeBarcode } from '../barcodes/normalizeBarcode';
import { normalizeName } from '../ingredients/normalizeName';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

/** Removes control characters and redundant whitespace from typed text. */
export function cleanQuery(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function splitTerms(text: string): string[] {
  return normalizeName(text)
    .split(' ')
    .filter(term => term && term !== 'and');
}

/** Accepts the digits in groups, as they are printed under the bars. */
export function parseBarcodeQuery(query: string): string | null {
  return normalizeBarcode(query.replace(/[ -]/g, ''));
}
