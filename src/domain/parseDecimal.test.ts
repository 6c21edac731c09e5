import { parseDecimal } from './parseDecimal';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [' 2 ', 2],
  [',25', 0.25],
  ['3.', 3],
  ['0', 0],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '.', '-1', '1e2', '0x10', '1,5,0', '1 5', '2 cups'])(
  'returns null for %j',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('returns null for a number that overflows', () => {
  expect(parseDecimal('9'.repeat(400))).toBeNull();
});
