import { createProductDraft } from '../../../dev/testing/factories';
import { appendIngredientPreview, DEFAULT_LABEL_NAME } from './unnamedLabel';

function createLabel(ingredients, overrides = {}) {
  return createProductDraft({
    name: DEFAULT_LABEL_NAME,
    category: 'skincare',
    ingredients,
    ...overrides,
  });
}

test.each([
  [
    'lists the first three ingredients',
    ['Glycerin', 'Squalane', 'Urea', 'Parfum'],
    'Glycerin, Squalane, Urea',
  ],
  ['skips water', ['Aqua (Water)', 'Glycerin'], 'Glycerin'],
  ['keeps an unknown ingredient', ['Hydra-Lock 9'], 'Hydra-Lock 9'],
  [
    'omits the contents of brackets',
    ['Cocos Nucifera (Coconut) Oil', 'Parfum (Fragrance)'],
    'Cocos Nucifera Oil, Parfum',
  ],
  ['truncates long names', ['x'.repeat(200)], `${'x'.repeat(70)}…`],
])('%s', (_title, ingredients, expectedPreview) => {
  expect(appendIngredientPreview('8:00', createLabel(ingredients))).toBe(
    `8:00\n${expectedPreview}`,
  );
});

test('adds no line to a label that lists only water', () => {
  const label = createLabel(['Water'], { category: 'drink' });

  expect(appendIngredientPreview('8:00', label)).toBe('8:00');
});

test('adds no line to a renamed label', () => {
  const label = createLabel(['Glycerin'], { name: 'Night Cream' });

  expect(appendIngredientPreview('8:00', label)).toBe('8:00');
});
