import fc from 'fast-check';

import { getVocabulary } from '../ingredients/dictionary';
import { parseIngredientList } from '../ingredients/parseIngredientList';
import { calculateScore } from './calculateScore';
import type { ProductCategory, ScoreInput } from './types';

const FIVE_NEUTRAL_ROWS = 'Water, Urea, Talc, Mica, Silica';

function scoreText(
  category: ProductCategory,
  text: string,
  nutrition: Omit<ScoreInput, 'category' | 'ingredients'> = {},
) {
  return calculateScore({
    category,
    ingredients: parseIngredientList(text),
    ...nutrition,
  });
}

describe('ingredient flags', () => {
  test('deducts 12 for an oil with comedogenic rating 4', () => {
    expect(
      scoreText('skincare', 'Theobroma Cacao (Cocoa) Seed Butter'),
    ).toMatchObject({
      score: 88,
      strongCloggerCount: 1,
      flags: [
        {
          key: 'cocoa-butter',
          ingredient: 'Cocoa butter',
          labelName: 'Theobroma Cacao (Cocoa) Seed Butter',
          category: 'comedogenic',
          comedogenicRating: 4,
          points: 12,
          reason: 'May clog pores; rated 4 of 5',
        },
      ],
    });
  });

  test('deducts full points at position 5', () => {
    const { flags } = scoreText(
      'skincare',
      'Water, Urea, Talc, Mica, Laureth-4',
    );
    expect(flags).toMatchObject([{ points: 15, position: 5, isHalved: false }]);
  });

  test('halves points, rounding half up, when position is greater than 5', () => {
    const { flags } = scoreText('skincare', `${FIVE_NEUTRAL_ROWS}, Laureth-4`);
    expect(flags).toMatchObject([
      { points: 8, fullPoints: 15, isHalved: true },
    ]);
  });

  test('gives a sub-ingredient the position of its parent', () => {
    const { flags } = scoreText(
      'food',
      'Rye, filling (figs, dates, salt, water, pectin, whey)',
    );
    expect(flags).toMatchObject([
      { key: 'whey', position: 2, isHalved: false },
    ]);
  });

  test('deducts an entry once, at its earliest position', () => {
    const { ingredients } = scoreText(
      'skincare',
      'Octyl Palmitate, Ethylhexyl Palmitate',
    );
    expect(ingredients.map(row => row.flags.length)).toEqual([1, 0]);
  });

  test('orders flags by points, then by position', () => {
    const { flags } = scoreText(
      'skincare',
      'Parfum, Lauric Acid, Cocoa Butter',
    );
    expect(flags.map(flag => flag.key)).toEqual([
      'lauric-acid',
      'cocoa-butter',
      'fragrance',
    ]);
  });

  test('floors the score at 0', () => {
    expect(
      scoreText('drink', 'Milk, sugar, whey protein, casein, DHEA').score,
    ).toBe(0);
  });

  test('deducts more for sugar in a drink than in a food', () => {
    expect(scoreText('drink', 'Sugar').score).toBeLessThan(
      scoreText('food', 'Sugar').score,
    );
  });

  test('ignores the alcohol that carries a flavouring', () => {
    expect(scoreText('drink', 'Vanilla extract (water, alcohol)').score).toBe(
      100,
    );
  });

  test('ignores comedogenic ratings in food', () => {
    expect(scoreText('food', 'Palm oil, coconut oil').score).toBe(100);
  });

  test('ignores dietary triggers and nutrition in skincare', () => {
    expect(
      scoreText('skincare', 'Milk, Sugar', { sugars_g: 50, glycemicLoad: 30 })
        .score,
    ).toBe(100);
  });

  test('reports an acne treatment as helpful without a deduction', () => {
    expect(scoreText('skincare', 'Water, Azelaic Acid 10%')).toMatchObject({
      score: 100,
      helpful: [{ key: 'azelaic-acid', labelName: 'Azelaic Acid' }],
    });
  });
});

describe('shared deductions', () => {
  test('deducts milk and skim milk once together', () => {
    expect(scoreText('food', 'Skimmed milk, whole milk').flags).toMatchObject([
      { key: 'skim-milk' },
    ]);
  });

  test('refers the later row to the flag that covers it', () => {
    const { ingredients } = scoreText('food', 'Skimmed milk, whole milk');
    expect(ingredients[1]?.repeatedFlag?.key).toBe('skim-milk');
  });

  test('deducts different sugars separately', () => {
    expect(scoreText('food', 'Sugar, glucose syrup').flags).toMatchObject([
      { key: 'sugar' },
      { key: 'glucose-syrup' },
    ]);
  });
});

describe('nutrition rule', () => {
  test.each([
    [10.49, 100],
    [10.5, 90],
    [19.49, 90],
    [19.5, 80],
  ])('scores glycemic load %d as %i', (glycemicLoad, expectedScore) => {
    expect(scoreText('food', 'Rice', { glycemicLoad }).score).toBe(
      expectedScore,
    );
  });

  test.each([
    [15, 100],
    [15.01, 90],
  ])(
    'scores %d g of sugars as %i when the load is null',
    (sugars_g, expectedScore) => {
      expect(
        scoreText('food', 'Figs', { glycemicLoad: null, sugars_g }).score,
      ).toBe(expectedScore);
    },
  );

  test('ignores sugars when the load is 0', () => {
    expect(
      scoreText('food', 'Figs', { glycemicLoad: 0, sugars_g: 48 }).score,
    ).toBe(100);
  });

  test('states that a load is estimated', () => {
    const { flags } = scoreText('food', 'Rice', {
      glycemicLoad: 24,
      isGlycemicLoadEstimated: true,
    });
    expect(flags[0]?.reason).toContain('estimated');
  });
});

describe('band', () => {
  test('is unrated when fewer than half of the rows are recognized', () => {
    expect(scoreText('food', 'Rye, Qzx, Brrl').band).toBe('unrated');
  });

  test('is rated when exactly half of the rows are recognized', () => {
    expect(scoreText('food', 'Rye, Qzx').band).toBe('friendly');
  });

  test('is rated when a mostly unknown list scores below 80', () => {
    expect(scoreText('food', 'Milk, Qzx, Brrl').band).toBe('caution');
  });

  test('is unrated for an empty list', () => {
    expect(scoreText('food', '').band).toBe('unrated');
  });

  test.each<[ProductCategory, string]>([
    ['drink', 'Whole milk'],
    ['drink', 'Skimmed milk'],
    ['drink', 'Carbonated water, high fructose corn syrup, caramel color'],
    ['food', 'Sugar, cocoa butter, milk powder, cocoa mass'],
    ['drink', 'Water, whey protein isolate, sucralose'],
  ])('is not friendly for %s "%s"', (category, text) => {
    expect(scoreText(category, text).band).toBe('caution');
  });

  test.each<[ProductCategory, string]>([
    ['food', 'Free-range eggs'],
    ['food', 'Salmon, salt'],
    ['food', 'Wholegrain rolled oats'],
    ['drink', 'Water, almonds, calcium carbonate, gellan gum, vitamin B12'],
    [
      'skincare',
      'Water, Glycerin, Stearyl Alcohol, Squalane, Dimethicone, Stearic Acid',
    ],
  ])('is friendly for %s "%s"', (category, text) => {
    expect(scoreText(category, text).band).toBe('friendly');
  });
});

describe('properties', () => {
  const options = { seed: 1, numRuns: 200 };
  const product = fc
    .constantFrom<ProductCategory>('food', 'drink', 'skincare')
    .chain(category => {
      const flaggedNames = [...getVocabulary(category).entriesByKey.values()]
        .filter(entry => entry.flag)
        .map(entry => entry.name);
      const row = fc.oneof(
        fc.constantFrom(...flaggedNames),
        fc.string({ size: 'medium' }),
      );
      return fc.record({
        category: fc.constant(category),
        ingredients: fc.array(row),
      });
    });

  test('score equals 100 minus the points of the rows, floored at 0', () => {
    fc.assert(
      fc.property(product, input => {
        const { score, ingredients } = calculateScore(input);
        const deduction = ingredients
          .flatMap(row => row.flags)
          .reduce((total, flag) => total + flag.points, 0);
        expect(score).toBe(Math.max(0, 100 - deduction));
      }),
      options,
    );
  });

  test('score does not rise when a row is appended', () => {
    fc.assert(
      fc.property(product, input => {
        const ingredients = input.ingredients.slice(0, -1);
        expect(calculateScore(input).score).toBeLessThanOrEqual(
          calculateScore({ ...input, ingredients }).score,
        );
      }),
      options,
    );
  });

  test('score does not depend on letter case', () => {
    fc.assert(
      fc.property(product, input => {
        const ingredients = input.ingredients.map(row => row.toUpperCase());
        expect(calculateScore({ ...input, ingredients }).score).toBe(
          calculateScore(input).score,
        );
      }),
      options,
    );
  });
});
