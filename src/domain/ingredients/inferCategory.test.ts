import { inferProductCategory } from './inferCategory';
import { parseIngredientList } from './parseIngredientList';

test.each([
  ['skincare', 'Water, Glycerin, Dimethicone, Citric Acid'],
  ['skincare', 'Simmondsia Chinensis (Jojoba) Seed Oil'],
  ['drink', 'Carbonated water, sugar, modified starch'],
  ['drink', 'Water, oats, rapeseed oil, salt'],
  ['drink', 'Semi-skimmed milk, vitamin D'],
  ['drink', 'Apple juice, vitamin C'],
  ['food', 'Water, tomatoes, onions, salt'],
  ['food', 'Milk, salt, rennet'],
  ['food', 'Milk, cream, sugar, vanilla'],
  ['food', 'Oats, honey, almonds'],
  ['food', 'Coconut oil'],
  ['food', ''],
])('returns %s for "%s"', (expectedCategory, text) => {
  expect(inferProductCategory(parseIngredientList(text))).toBe(
    expectedCategory,
  );
});
