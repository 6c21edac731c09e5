import {
  findIngredientLimitError,
  MAX_INGREDIENT_COUNT,
  MAX_INGREDIENT_TEXT_LENGTH,
} from './ingredientLimits';

test('accepts text of the maximum length', () => {
  expect(
    findIngredientLimitError('a'.repeat(MAX_INGREDIENT_TEXT_LENGTH)),
  ).toBeNull();
});

test('names the limit when text is too long', () => {
  expect(
    findIngredientLimitError('a'.repeat(MAX_INGREDIENT_TEXT_LENGTH + 1)),
  ).toContain('20,000 characters');
});

test('accepts the maximum number of ingredients', () => {
  expect(
    findIngredientLimitError('salt, '.repeat(MAX_INGREDIENT_COUNT)),
  ).toBeNull();
});

test('names the count when there are too many ingredients', () => {
  expect(
    findIngredientLimitError('salt, '.repeat(MAX_INGREDIENT_COUNT + 1)),
  ).toContain('301 ingredients');
});
