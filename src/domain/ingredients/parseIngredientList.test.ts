import fc from 'fast-check';

import { parseIngredientList } from './parseIngredientList';

type ParseCase = [title: string, text: string, expectedRows: string[]];

function testCases(cases: ParseCase[]): void {
  test.each(cases)('%s', (_title, text, expectedRows) => {
    expect(parseIngredientList(text)).toEqual(expectedRows);
  });
}

describe('separators', () => {
  testCases([
    [
      'splits at commas and semicolons',
      'Rye, water; salt.',
      ['Rye', 'water', 'salt'],
    ],
    ['splits at bullets', 'Urea · Talc ● Mica', ['Urea', 'Talc', 'Mica']],
    ['splits at full-width commas', 'Urea，Talc', ['Urea', 'Talc']],
    ['splits at periods', 'Urea. Talc. Mica.', ['Urea', 'Talc', 'Mica']],
    [
      'splits at dashes in a list without commas',
      'Urea - PEG-8 - Mica',
      ['Urea', 'PEG-8', 'Mica'],
    ],
    [
      'splits at slashes in a list without commas',
      'Urea / Talc / Mica / Silica',
      ['Urea', 'Talc', 'Mica', 'Silica'],
    ],
    ['splits a supplier blend at "(and)"', 'Talc (and) Mica', ['Talc', 'Mica']],
    [
      'splits one name per line',
      'Rye\r\nFigs\r\n\r\nQzx\r\n',
      ['Rye', 'Figs', 'Qzx'],
    ],
    [
      'removes list markers',
      '1. Rye\n2) Figs\n- Salt',
      ['Rye', 'Figs', 'Salt'],
    ],
    [
      'splits a list that has no separators',
      'Water Cetyl Alcohol Isopropyl Palmitate Xanthan Gum Mica',
      ['Water', 'Cetyl Alcohol', 'Isopropyl Palmitate', 'Xanthan Gum', 'Mica'],
    ],
  ]);
});

describe('punctuation inside a name', () => {
  testCases([
    [
      'keeps a comma between locants',
      'Urea,1,3-Propanediol,Talc',
      ['Urea', '1,3-Propanediol', 'Talc'],
    ],
    [
      'keeps a spaced comma between locants',
      'Urea, 1, 2-Hexanediol',
      ['Urea', '1, 2-Hexanediol'],
    ],
    [
      'splits between a number and a locant',
      'Laureth-7,1,2-Hexanediol',
      ['Laureth-7', '1,2-Hexanediol'],
    ],
    [
      'keeps a decimal comma',
      'Figs 80,5%, rye 19,5 %',
      ['Figs 80,5%', 'rye 19,5 %'],
    ],
    [
      'keeps slashes',
      'Aqua / Water / Eau, Coco-Caprylate/Caprate',
      ['Aqua / Water / Eau', 'Coco-Caprylate/Caprate'],
    ],
    [
      'keeps the period of an abbreviation',
      'L. casei, Yellow No. 5',
      ['L. casei', 'Yellow No. 5'],
    ],
    ['splits after a vitamin letter', 'Vitamin C. Salt', ['Vitamin C', 'Salt']],
    [
      'joins a name that a stray comma split',
      'Urea, Sodium, Lauryl Sulfate',
      ['Urea', 'Sodium Lauryl Sulfate'],
    ],
    [
      'keeps two names that could form a third',
      'Cocoa, butter, milk',
      ['Cocoa', 'butter', 'milk'],
    ],
  ]);
});

describe('line breaks', () => {
  testCases([
    [
      'joins a hyphenated word',
      'Urea, Decyl Ole-\nate',
      ['Urea', 'Decyl Oleate'],
    ],
    [
      'keeps a hyphen before a number',
      'Urea, Laureth-\n4',
      ['Urea', 'Laureth-4'],
    ],
    [
      'joins a wrapped name',
      'Water, almond\nmilk, salt',
      ['Water', 'almond milk', 'salt'],
    ],
    [
      'joins a wrapped unknown name',
      'Urea, Qzx\nBrrl, Talc',
      ['Urea', 'Qzx Brrl', 'Talc'],
    ],
    [
      'joins a name wrapped on the first line',
      'Cocos Nucifera (Coconut)\nOil',
      ['Cocos Nucifera (Coconut) Oil'],
    ],
    [
      'splits two known names on adjacent lines',
      'Urea, Talc\nMica, Silica',
      ['Urea', 'Talc', 'Mica', 'Silica'],
    ],
  ]);
});

describe('brackets', () => {
  testCases([
    [
      'keeps nested sub-ingredients in one row',
      'Pesto [basil, cheese {milk, salt}], rye',
      ['Pesto (basil, cheese (milk, salt))', 'rye'],
    ],
    [
      'closes a bracket left open near the end',
      'Rye, pesto (basil, salt',
      ['Rye', 'pesto (basil, salt)'],
    ],
    [
      'ignores a bracket left open early',
      'Aqua (Water, Urea, Talc, Mica, Silica, Kaolin, Betaine',
      ['Aqua', 'Water', 'Urea', 'Talc', 'Mica', 'Silica', 'Kaolin', 'Betaine'],
    ],
    [
      'ignores a closing bracket without a pair',
      'Zea mays corn) oil, Talc',
      ['Zea mays corn oil', 'Talc'],
    ],
  ]);
});

describe('markup', () => {
  testCases([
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
  ]);
});

describe('headings and lead-ins', () => {
  testCases([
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
  ]);
});

describe('incomplete labels', () => {
  testCases([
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
  ]);
});

describe('statements', () => {
  test.each([
    'May contain traces of milk, nuts and sesame.',
    'May also contain: whey.',
    'Contains: Wheat, Milk.',
    'CONTAINS MILK AND SOY INGREDIENTS',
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

  testCases([
    [
      'keeps a trace ingredient',
      'Corn, trace of lime, sugar',
      ['Corn', 'trace of lime', 'sugar'],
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
  ]);
});

describe('properties', () => {
  const options = { seed: 1, numRuns: 300 };
  const labelText = fc
    .array(
      fc.oneof(
        fc.constantFrom(
          ...'()[],.;:/-%&\n ',
          'milk',
          'ingredients:',
          'may contain',
          '1,2',
          '&#x110000;',
        ),
        fc.string({ unit: 'binary', maxLength: 4 }),
      ),
      { maxLength: 60, size: 'max' },
    )
    .map(pieces => pieces.join(''));

  test('returns trimmed, non-empty, single-line rows for any text', () => {
    fc.assert(
      fc.property(labelText, text => {
        for (const row of parseIngredientList(text)) {
          expect(row).toMatch(/^\S(?:[^\n]*\S)?$/);
        }
      }),
      options,
    );
  });

  test('returns rows with paired brackets for any text', () => {
    fc.assert(
      fc.property(labelText, text => {
        for (const row of parseIngredientList(text)) {
          expect(row.split('(')).toHaveLength(row.split(')').length);
        }
      }),
      options,
    );
  });

  test('returns the same rows for every separator', () => {
    const rows = fc.array(
      fc.constantFrom(
        'Glycerin',
        '1,2-Hexanediol',
        'PEG-100 Stearate',
        'Aqua/Water',
        'Zea Mays (Corn) Oil',
        'Pesto (basil, salt)',
      ),
      { minLength: 1 },
    );
    const separator = fc.constantFrom(
      ', ',
      ',',
      '; ',
      ' • ',
      '\n',
      ',\r\n',
      '\t',
    );
    fc.assert(
      fc.property(rows, separator, (expectedRows, joiner) => {
        expect(parseIngredientList(expectedRows.join(joiner))).toEqual(
          expectedRows,
        );
      }),
      options,
    );
  });

  test('parses brackets nested 10,000 deep', () => {
    const text = `Rye, ${'('.repeat(10_000)}figs${')'.repeat(10_000)}`;
    expect(parseIngredientList(text)).toEqual([
      'Rye',
      expect.stringContaining('figs'),
    ]);
  });
});
