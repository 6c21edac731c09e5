import { parseIngredientList } from './parseIngredientList';

describe('statements', () => {
  test.each([
    'May contain traces of milk, nuts and sesame.',
    'May also contain: whey.',
    'Contains: Wheat, Milk.',
    'CONTAINS MILK AND SOY INGREDIENTS',
    'Contains: Corn, Milk.',
    'Contains naturally occurring sugars.',
    'Energy 410kcal, fat 3g, sugars 10g',
    'Nutrition: fat 3g, sugars 10g',
    'Made in Italy. May contain nuts, milk, honey.',
    'Allergy advice: see milk in bold.',
    'Made on shared equipment with milk, eggs and honey.',
    'Packed in a factory that handles milk, cheese.',
    'Not suitable for people with a milk allergy.',
    'Free from milk, sugar and honey.',
    'No added sugar.',
    'No sugar, milk or honey.',
    'Dairy-free.',
    'Traces: milk, nuts.',
    'Great with milk, honey or yogurt.',
    'Directions: add milk. Stir in sugar, then honey.',
    'Serving suggestion: enjoy with milk, sugar or honey.',
    'Peut contenir du lait, des noix.',
    'Kann Spuren von Milch, Sahne enthalten.',
    'Puede contener leche, miel.',
  ])('leaves out "%s"', statement => {
    expect(parseIngredientList(`Rye, figs. ${statement}`)).toEqual([
      'Rye',
      'figs',
    ]);
  });

  test.each([
    [
      'keeps a trace ingredient',
      'Corn, trace of lime, sugar',
      ['Corn', 'trace of lime', 'sugar'],
    ],
    [
      'resumes after an origin inside the list',
      'Figs, product of Turkey, sugar, salt',
      ['Figs', 'sugar', 'salt'],
    ],
    [
      'resumes after a storage note before the list',
      'Keep refrigerated. Milk, sugar',
      ['Milk', 'sugar'],
    ],
    [
      'keeps fragrance allergens',
      'Urea. Allergens: Limonene, Citral',
      ['Urea', 'Allergens: Limonene', 'Citral'],
    ],
    [
      'ends a statement with its bracket',
      'Rye (may contain milk), figs',
      ['Rye', 'figs'],
    ],
    [
      'resumes after a trace warning',
      'Rye. May contain milk. Filling: figs',
      ['Rye', 'Filling: figs'],
    ],
    [
      'leaves out optional colourants',
      'Talc, Mica [+/- May Contain: CI 73360, CI 77491]',
      ['Talc', 'Mica'],
    ],
    [
      'leaves out optional colourants marked only "+/-"',
      'Talc, Mica (+/-): CI 73360, CI 77491',
      ['Talc', 'Mica'],
    ],
    [
      'leaves out a statement on its own line',
      'Rye\nFigs\nContains milk',
      ['Rye', 'Figs'],
    ],
    [
      'leaves out a chocolate solids declaration',
      'Sugar, cocoa. Milk chocolate contains milk solids 14% minimum.',
      ['Sugar', 'cocoa'],
    ],
    [
      'keeps sub-ingredients that follow "contains"',
      'Icing (contains milk, sugar)',
      ['Icing (contains milk, sugar)'],
    ],
  ])('%s', (_title, text, expectedRows) => {
    expect(parseIngredientList(text)).toEqual(expectedRows);
  });
});
