import fc from 'fast-check';
import { normalizeBarcode } from './normalizeBarcode';

describe('normalizeBarcode', () => {
  test.each([
    ['EAN-13', '5012345678900', '5012345678900'],
    ['EAN-8', '96385074', '96385074'],
    ['EAN-8 padded to EAN-13', '0000096385074', '96385074'],
    ['UPC-A', '036000291452', '036000291452'],
    ['UPC-A reported as EAN-13', '0036000291452', '036000291452'],
    ['GTIN-14 of a single item', '05012345678900', '5012345678900'],
    ['GTIN-14 of a case', '15012345678907', '15012345678907'],
    ['UPC-E with mode 1', '04252614', '042100005264'],
    ['UPC-E with mode 3', '01234531', '012300000451'],
    ['UPC-E with mode 4', '01234543', '012340000053'],
    ['UPC-E with mode 6', '01234565', '012345000065'],
    ['a GS1 link', 'https://example.com/01/05012345678900', '5012345678900'],
    [
      'a GS1 link with a prefix and a batch',
      'https://example.com/p/01/05012345678900/10/A1?17=271231',
      '5012345678900',
    ],
  ])('accepts %s', (_title, value, expected) => {
    expect(normalizeBarcode(value)).toBe(expected);
  });

  test.each([
    ['a wrong check digit', '5012345678901'],
    ['a length that no GTIN has', '1234567895'],
    ['only zeros', '00000000'],
    ['an empty value', ''],
    [
      'a URL that is not a GS1 link',
      'https://example.com/offers/5012345678900',
    ],
    [
      'a GS1 path in a query string',
      'https://example.com/?next=/01/05012345678900',
    ],
    [
      'a GS1 link with a wrong check digit',
      'https://example.com/01/05012345678901',
    ],
  ])('rejects %s', (_title, value) => {
    expect(normalizeBarcode(value)).toBeNull();
  });

  test('accepts exactly one check digit for an EAN-13 payload', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[1-9]\d{11}$/), payload => {
        const validDigits = [...'0123456789'].filter(digit =>
          normalizeBarcode(payload + digit),
        );
        expect(validDigits).toHaveLength(1);
      }),
      { seed: 1 },
    );
  });
});
