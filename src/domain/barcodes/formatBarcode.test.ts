import { formatBarcode } from './formatBarcode';

test.each([
  ['EAN-8', '00000096385074', '96385074'],
  ['UPC-A', '00036000291452', '036000291452'],
  ['EAN-13', '05012345678900', '5012345678900'],
  ['GTIN-14', '15012345678907', '15012345678907'],
])('returns the printed digits of %s', (_format, gtin, expectedText) => {
  expect(formatBarcode(gtin)).toBe(expectedText);
});
