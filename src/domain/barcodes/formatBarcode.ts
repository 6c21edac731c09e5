const PRINTED_LENGTHS = [8, 12, 13];

/** Removes the padding of a GTIN-14, leaving the digits printed on the pack. */
export function formatBarcode(gtin: string): string {
  const digitCount = gtin.replace(/^0+/, '').length;
  const printedLength = PRINTED_LENGTHS.find(length => length >= digitCount);
  return printedLength ? gtin.slice(-printedLength) : gtin;
}
