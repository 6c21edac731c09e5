import { groupFlags } from './groupFlags';

test('sums the points of each category and lists the largest first', () => {
  const groups = groupFlags([
    { category: 'igf1', points: 12 },
    { category: 'glycemic', points: 10 },
    { category: 'glycemic', points: 4 },
  ]);

  expect(groups.map(({ category, points }) => [category, points])).toEqual([
    ['glycemic', 14],
    ['igf1', 12],
    ['comedogenic', 0],
    ['hormonal', 0],
    ['inflammatory', 0],
    ['irritant', 0],
  ]);
});
