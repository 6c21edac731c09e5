import { createDiary, createFlareDays } from '../../../dev/testing/createDiary';
import { analyzeDiary } from './analyzeDiary';
import { describeSuspect } from './describeSuspect';

const TODAY = '2026-04-30';

function describeTopSuspect(days) {
  const { diary, products } = createDiary(TODAY, days);
  const { range, suspects } = analyzeDiary(diary, TODAY, 30);
  return { products, ...describeSuspect(diary, range, suspects[0]) };
}

function createMilkDays() {
  return createFlareDays(30, { ate: ['Milk'] });
}

test('gives the two means behind the lift', () => {
  expect(describeTopSuspect(createMilkDays()).comparison).toEqual({
    inside: { count: 12, meanSeverity: 4 },
    outside: { count: 18, meanSeverity: 1 },
    lift: 3,
  });
});

test('lists the newest exposure first, with null for a missing check', () => {
  const days = createMilkDays();
  days[27].severity = null;

  expect(describeTopSuspect(days).exposures[0]).toEqual({
    date: '2026-04-26',
    followingSeverities: [4, null],
  });
});

test('counts the days of each product that contained the suspect', () => {
  const days = createMilkDays();
  days[0].ate = ['Cheddar', 'Cheddar', 'Oats'];

  const { sources, products } = describeTopSuspect(days);

  expect(
    sources.map(({ productId, dayCount }) => [
      products.records.get(productId).name,
      dayCount,
    ]),
  ).toEqual([
    ['Milk', 5],
    ['Cheddar', 1],
  ]);
});

test.each([
  [6, [{ label: 'Stress', overlapCount: 6 }]],
  [5, []],
])(
  'with a tag on %i of 12 window days, reports the confounders %j',
  (taggedCount, expectedConfounders) => {
    const days = createMilkDays();
    days
      .filter(day => day.severity === 4)
      .slice(0, taggedCount)
      .forEach(day => (day.tags = ['Stress']));

    expect(describeTopSuspect(days).confounders).toEqual(expectedConfounders);
  },
);
