import { formatBarcode } from './formatBarcode';

const GTIN_LENGTHS = [8, 12, 13, 14];
const SHORT_CODE_LENGTH = 8;
/** A GS1 Digital Link URL, in which the path segment after `01` is the GTIN. */
const GS1_LINK_PATTERN = /^https?:\/\/[^?#]+?\/01\/(\d+)(?:[/?#]|$)/i;

/**
 * Returns the shortest GTIN form of a UPC-A, UPC-E, EAN-8, EAN-13 or GTIN-14
 * code or a GS1 link, so that equivalent forms compare equal. Returns null for
 * any other value and for a wrong check digit.
 */
export function normalizeBarcode(value: string): string | null {
  const digits = GS1_LINK_PATTERN.exec(value)?.[1] ?? value;
  const isGtin =
    /^0*[1-9]\d*$/.test(digits) && GTIN_LENGTHS.includes(digits.length);
  if (!isGtin) {
    return null;
  }
  const gtin = getInterpretations(formatBarcode(digits)).find(
    hasValidCheckDigit,
  );
  return gtin ? formatBarcode(gtin) : null;
}

/** Eight digits are either UPC-E or EAN-8. The order equals the server's. */
function getInterpretations(code: string): string[] {
  if (code.length === SHORT_CODE_LENGTH && code.startsWith('0')) {
    return [expandUpcE(code), code];
  }
  if (code.length === SHORT_CODE_LENGTH && code.startsWith('1')) {
    return [code, expandUpcE(code)];
  }
  return [code];
}

/** Restores the zeros that UPC-E omits. Its seventh digit gives their position. */
function expandUpcE(code: string): string {
  const mode = Number(code[6]);
  const checkDigit = code.slice(7);
  if (mode <= 2) {
    return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${checkDigit}`;
  }
  if (mode <= 4) {
    return `${code.slice(0, mode + 1)}00000${code.slice(mode + 1, 6)}${checkDigit}`;
  }
  return `${code.slice(0, 6)}0000${mode}${checkDigit}`;
}

function hasValidCheckDigit(gtin: string): boolean {
  const weightedSum = [...gtin]
    .reverse()
    .reduce(
      (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
      0,
    );
  return weightedSum % 10 === 0;
}
