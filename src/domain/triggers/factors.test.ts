import { getRecipeFactors } from './factors';

test('keeps the flag category of an ingredient that shares a deduction', () => {
  expect(
    getRecipeFactors({ category: 'food', ingredients: ['Milk', 'Skim milk'] }),
  ).toMatchObject([
    { key: 'igf1' },
    { key: 'ate:milk', flagCategory: 'igf1' },
    { key: 'ate:skim-milk', flagCategory: 'igf1' },
  ]);
});

test('gives no flag category in food to an ingredient flagged only in drinks', () => {
  expect(
    getRecipeFactors({ category: 'food', ingredients: ['Rum'] }),
  ).toMatchObject([{ key: 'ate:alcoholic-drink', flagCategory: null }]);
});
