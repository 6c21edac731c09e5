import { parseIngredientList } from './parseIngredientList';

describe('markup', () => {
  test.each([
    [
      'removes allergen and footnote marks',
      '_Rye_ flour*, figs†',
      ['Rye flour', 'figs'],
    ],
    [
      'removes HTML',
      '<b>Rye</b> &amp; figs<br>salt&quot;',
      ['Rye & figs', 'salt'],
    ],
    ['removes zero-width spaces', 'Aqua/\u200bWater', ['Aqua/Water']],
    [
      'removes formula codes',
      '123456 7 Aqua, Parfum (F.I.L. B12345/1)',
      ['Aqua', 'Parfum'],
    ],
    [
      'removes a footnote',
      'Figs*, rye*. *Certified organic ingredients',
      ['Figs', 'rye'],
    ],
    ['returns no row for a placeholder', 'unknown', []],
  ])('%s', (_title, text, expectedRows) => {
    expect(parseIngredientList(text)).toEqual(expectedRows);
  });
});

describe('headings and lead-ins', () => {
  test.each([
    [
      'removes a bilingual heading',
      'INGREDIENTS/INGRÉDIENTS: Rye, figs',
      ['Rye', 'figs'],
    ],
    [
      'removes a heading without a colon',
      'Ingredients\nRye\nFigs',
      ['Rye', 'Figs'],
    ],
    [
      'removes the text before the heading',
      'Rich balm with coconut oil. Ingredients: Urea, Talc',
      ['Urea', 'Talc'],
    ],
    [
      'keeps a list before a later heading',
      'Milk, rye. Topping ingredients: figs',
      ['Milk', 'rye', 'Topping', 'figs'],
    ],
    [
      'removes a promotional list',
      'Key ingredients: Coconut oil. Ingredients: Urea',
      ['Urea'],
    ],
    [
      'joins active and inactive sections',
      'Active Ingredient: Sulfur 3%Inactive Ingredients: Talc, Mica',
      ['Sulfur 3%', 'Talc', 'Mica'],
    ],
    [
      'removes the purpose and warnings of a drug label',
      'Drug Facts Active ingredient Adapalene 0.1% Purpose Acne treatment Warnings Avoid alcohol. Inactive ingredients Carbomer, Water',
      ['Adapalene 0.1%', 'Carbomer', 'Water'],
    ],
    [
      'keeps all-purpose flour',
      'All-purpose flour, salt',
      ['All-purpose flour', 'salt'],
    ],
    [
      'removes "2% or less of"',
      'Rye, contains 2% or less of each of the following: honey, salt',
      ['Rye', 'honey', 'salt'],
    ],
    [
      'removes "less than 1% of"',
      'Rye and less than 1% of whey',
      ['Rye', 'whey'],
    ],
    ['removes a final "and"', 'Rye, figs, and salt', ['Rye', 'figs', 'salt']],
  ])('%s', (_title, text, expectedRows) => {
    expect(parseIngredientList(text)).toEqual(expectedRows);
  });
});

describe('incomplete labels', () => {
  test.each([
    [
      'removes highlights above the list',
      '-Coconut Oil: Softens skin.\n\nUrea, Talc',
      ['Urea', 'Talc'],
    ],
    [
      'resumes at a clipped heading',
      'Directions: rinse well. ngredients: Urea',
      ['Urea'],
    ],
    [
      'keeps a name that ends with a claim',
      'Oats gluten free, milk fat free, dairy and gluten free',
      ['Oats gluten free', 'milk fat free'],
    ],
  ])('%s', (_title, text, expectedRows) => {
    expect(parseIngredientList(text)).toEqual(expectedRows);
  });
});
