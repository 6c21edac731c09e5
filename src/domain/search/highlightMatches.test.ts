import fc from 'fast-check';
import { highlightMatches } from './highlightMatches';

test.each([
  ['Chocolate Protein Shake', 'sh protein', ['Protein', 'Sh']],
  ['L’Oréal Crème', 'lore creme', ['L’Oré', 'Crème']],
  ['Kit Kat Chunky', 'kitkat', ['Kit', 'Kat']],
  ['KitKat', 'kit kat', ['KitKat']],
  ['Pineapple', 'apple', []],
  ['Salt & Vinegar', 'salt and vin', ['Salt', 'Vin']],
])('in "%s" the query "%s" matches %j', (name, query, expectedMatches) => {
  const matches = highlightMatches(name, query).filter(
    segment => segment.isMatch,
  );

  expect(matches.map(segment => segment.text)).toEqual(expectedMatches);
});

test('the segments always join to the name', () => {
  const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 20 });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, suffix) => {
      const segments = highlightMatches(prefix + suffix, prefix);
      expect(segments.map(segment => segment.text).join('')).toBe(
        prefix + suffix,
      );
    }),
    { seed: 1 },
  );
});
