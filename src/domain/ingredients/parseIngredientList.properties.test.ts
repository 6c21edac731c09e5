import fc from 'fast-check';

import { parseIngredientList } from './parseIngredientList';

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
