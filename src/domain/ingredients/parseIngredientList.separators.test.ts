import { parseIngredientList } from './parseIngredientList';

describe('separators', () => {
  test.each([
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
      'removes line numbers that have no space',
      '1.Milk\n2.Figs',
      ['Milk', 'Figs'],
    ],
    [
      'removes a spreadsheet column of numbers',
      '1\tMilk\n2\tFigs',
      ['Milk', 'Figs'],
    ],
    ['removes checkboxes', '☐ Milk\n☐ Figs', ['Milk', 'Figs']],
    [
      'splits recipe lines',
      '1 cup milk\n2 tbsp honey',
      ['1 cup milk', '2 tbsp honey'],
    ],
    [
      'splits a list that has no separators',
      'Water Cetyl Alcohol Isopropyl Palmitate Xanthan Gum Mica',
      ['Water', 'Cetyl Alcohol', 'Isopropyl Palmitate', 'Xanthan Gum', 'Mica'],
    ],
  ])('%s', (_title, text, expectedRows) => {
    expect(parseIngredientList(text)).toEqual(expectedRows);
  });
});

describe('punctuation inside a name', () => {
  test.each([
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
  ])('%s', (_title, text, expectedRows) => {
    expect(parseIngredientList(text)).toEqual(expectedRows);
  });
});

describe('line breaks', () => {
  test.each([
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
      'keeps a number that ends a wrapped name',
      'Urea, Dye (Red\n36) Lake, Talc',
      ['Urea', 'Dye (Red 36) Lake', 'Talc'],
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
    [
      'splits an unknown name from a known name on the next line',
      'Water, qzx\nmilk, salt',
      ['Water', 'qzx', 'milk', 'salt'],
    ],
    [
      'splits a known name from an unknown name on the next line',
      'Urea, Decyl Oleate\nQzx, Talc',
      ['Urea', 'Decyl Oleate', 'Qzx', 'Talc'],
    ],
    [
      'joins an unknown word to a known name when a line ends with a comma',
      'Rye, figs,\nwater, qzx\nmilk, salt',
      ['Rye', 'figs', 'water', 'qzx milk', 'salt'],
    ],
    [
      'joins an unknown word to a known name when another name is wrapped',
      'Urea, Decyl\nOleate, Qzx\nAlcohol, Talc',
      ['Urea', 'Decyl Oleate', 'Qzx Alcohol', 'Talc'],
    ],
    [
      'splits names that only a pattern joins when other breaks separate',
      'Rye, figs\nsalt, sugar\nvinegar, water',
      ['Rye', 'figs', 'salt', 'sugar', 'vinegar', 'water'],
    ],
    [
      'joins a plant milk even when other breaks separate',
      'Rye, figs\nsalt, hemp\nmilk, water',
      ['Rye', 'figs', 'salt', 'hemp milk', 'water'],
    ],
    [
      'splits before a name whose brackets hold a comma',
      'Rye, honey\npesto (basil, salt), figs',
      ['Rye', 'honey', 'pesto (basil, salt)', 'figs'],
    ],
  ])('%s', (_title, text, expectedRows) => {
    expect(parseIngredientList(text)).toEqual(expectedRows);
  });
});

describe('brackets', () => {
  test.each([
    [
      'keeps nested sub-ingredients in one row',
      'Pesto [basil, cheese {milk, salt}], rye',
      ['Pesto (basil, cheese (milk, salt))', 'rye'],
    ],
    [
      'removes brackets around the whole list',
      "['Rye', 'figs']",
      ['Rye', 'figs'],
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
  ])('%s', (_title, text, expectedRows) => {
    expect(parseIngredientList(text)).toEqual(expectedRows);
  });
});
