import { findNearMatch, suggestIngredientNames } from './suggestIngredients';

describe('suggestIngredientNames', () => {
  test('lists names that start with the prefix first', () => {
    expect(suggestIngredientNames('whey', 'food', 2)).toEqual([
      'Whey',
      'Whey protein',
    ]);
  });

  test('lists flagged names before shorter neutral ones', () => {
    expect(suggestIngredientNames('isop', 'skincare', 1)[0]).toMatch(
      /^Isopropyl /,
    );
  });

  test('matches the start of a later word', () => {
    expect(suggestIngredientNames('myristate', 'skincare', 20)).toContain(
      'Isopropyl myristate',
    );
  });

  test('lists one name per entry', () => {
    expect(
      suggestIngredientNames('simmondsia chinensis s', 'skincare', 9),
    ).toEqual([
      'Simmondsia chinensis seed oil',
      'Simmondsia chinensis seed extract',
    ]);
  });

  test('lists only names of the product category', () => {
    expect(suggestIngredientNames('dimethicone', 'drink', 5)).toEqual([]);
  });

  test('returns nothing for a blank prefix', () => {
    expect(suggestIngredientNames(' ', 'food', 5)).toEqual([]);
  });
});

describe('findNearMatch', () => {
  test('returns the listed name nearest to a misspelling', () => {
    expect(findNearMatch('isopropil miristate', 'skincare')).toBe(
      'Isopropyl myristate',
    );
  });

  test('returns null for a recognized name', () => {
    expect(findNearMatch('Lactic acid', 'skincare')).toBeNull();
  });

  test('returns null when no name is near', () => {
    expect(findNearMatch('qzx brrl', 'food')).toBeNull();
  });
});
