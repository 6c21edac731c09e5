const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses a non-negative number whose decimal separator is a point or a comma.
 * Returns null for any other text, including an empty one.
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) {
    return null;
  }
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}
