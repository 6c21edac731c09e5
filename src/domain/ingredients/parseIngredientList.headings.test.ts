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
    [
      'removes a footnote that follows the last name',
      'Urea*, Limonene *Denotes organic',
      ['Urea', 'Limonene'],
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
      'removes "Ingredient list" without a colon',
      'Ingredient list\nRye\nFigs',
      ['Rye', 'Figs'],
    ],
    [
      'removes a bilingual heading without a colon',
      'For external use. Ingredients / Ingrédients Urea, Talc',
      ['Urea', 'Talc'],
    ],
    [
      'removes a title that has a comma',
      'Milk, Honey & Fig Bar\nIngredients: Rye',
      ['Rye'],
    ],
    [
      'keeps a name that starts like a heading',
      'Ingrédients de lait modifiés, sel',
      ['Ingrédients de lait modifiés', 'sel'],
    ],
    [
      'keeps the name after "Our recipe:"',
      'Our recipe: milk, figs',
      ['Our recipe: milk', 'figs'],
    ],
    [
      'resumes at "Inactive" without a colon',
      'Active: Sulfur. Store at 20C Inactive Water, Talc',
      ['Sulfur', 'Water', 'Talc'],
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
