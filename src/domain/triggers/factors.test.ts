import { getRecipeFactors } from './factors';

test('keeps the flag category of an ingredient that shares a deduction', () => {
  expect(
    getRecipeFactors({ category: 'food', ingredients: ['Sugar', 'Honey'] }),
  ).toMatchObject([
    { key: 'glycemic' },
    { key: 'ate:sugar', flagCategory: 'glycemic' },
    { key: 'ate:honey', flagCategory: 'glycemic' },
  ]);
});

test('gives no flag category in food to an ingredient flagged only in drinks', () => {
  expect(
    getRecipeFactors({ category: 'food', ingredients: ['Rum'] }),
  ).toMatchObject([{ key: 'ate:alcoholic-drink', flagCategory: null }]);
});
