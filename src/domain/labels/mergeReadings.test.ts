import fc from 'fast-check';
import { mergeReadings } from './mergeReadings';

function mergeLists(
  existing: string,
  added: string,
  category: 'food' | 'skincare' = 'skincare',
) {
  return mergeReadings(
    existing.split(', '),
    added.split(', '),
    category,
  ).ingredients.join(', ');
}

// The label's lines are "Aqua, Glycerin, Squalane", "Dimethicone, Niacinamide, Panthenol" and "Parfum".
const LEFT_SIDE = 'Aqua, Glycerin, Dimethicone, Niacinamide, Parfum';
const RIGHT_SIDE = 'Glycerin, Squalane, Niacinamide, Panthenol';
const WHOLE_LABEL =
  'Aqua, Glycerin, Squalane, Dimethicone, Niacinamide, Panthenol, Parfum';

describe('mergeReadings', () => {
  test('interleaves the two sides of a round bottle line by line', () => {
    expect(mergeLists(LEFT_SIDE, RIGHT_SIDE)).toBe(WHOLE_LABEL);
  });

  test('restores the printed order when the right side is photographed first', () => {
    expect(mergeLists(RIGHT_SIDE, LEFT_SIDE)).toBe(WHOLE_LABEL);
  });

  test('replaces a name that is cut off at its end', () => {
    expect(mergeLists('Aqua, Niacina', 'Niacinamide, Parfum')).toBe(
      'Aqua, Niacinamide, Parfum',
    );
  });

  test('drops a name that is cut off at its start', () => {
    expect(mergeLists('Aqua, Dimethicone', 'ethicone, Parfum')).toBe(
      'Aqua, Dimethicone, Parfum',
    );
  });

  test('replaces a misread name', () => {
    expect(mergeLists('Aqua, Phenoxyethano1', 'Phenoxyethanol, Parfum')).toBe(
      'Aqua, Phenoxyethanol, Parfum',
    );
  });

  test('ignores case and spacing', () => {
    expect(mergeLists('Aqua, Xanthan Gum', 'XANTHAN  GUM, PARFUM')).toBe(
      'Aqua, Xanthan Gum, PARFUM',
    );
  });

  test('keeps two recognised names with similar spellings', () => {
    expect(
      mergeLists('Aqua, Lactic Acid', 'Aqua, Lauric Acid').split(', '),
    ).toHaveLength(3);
  });

  test('keeps a recognised name that is a prefix of another', () => {
    expect(mergeLists('Oats, Milk', 'Milk chocolate, Salt', 'food')).toBe(
      'Oats, Milk, Milk chocolate, Salt',
    );
  });

  test('appends a reading that has no overlap and reports it', () => {
    expect(mergeReadings(['Aqua'], ['Parfum'], 'skincare')).toEqual({
      ingredients: ['Aqua', 'Parfum'],
      hasOverlap: false,
    });
  });

  test('lists a name once when the readings disagree on its position', () => {
    expect(
      mergeLists('Aqua, Glycerin, Parfum', 'Parfum, Aqua, Glycerin').split(
        ', ',
      ),
    ).toHaveLength(3);
  });

  test('restores a list from any two overlapping slices, in either order', () => {
    const names = WHOLE_LABEL.split(', ');
    const indexArbitrary = fc.nat(names.length - 1);
    fc.assert(
      fc.property(indexArbitrary, indexArbitrary, (firstIndex, secondIndex) => {
        const top = names.slice(0, Math.max(firstIndex, secondIndex) + 1);
        const bottom = names.slice(Math.min(firstIndex, secondIndex));
        expect(mergeReadings(top, bottom, 'skincare').ingredients).toEqual(
          names,
        );
        expect(mergeReadings(bottom, top, 'skincare').ingredients).toEqual(
          names,
        );
      }),
      { seed: 1 },
    );
  });
});
