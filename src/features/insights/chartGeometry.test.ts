import { createLineSegments, getDayIndex, PLOT_HEIGHT } from './chartGeometry';

test('splits the line at a missing Skin Check', () => {
  expect(createLineSegments([0, 5, null, null, 5], 10)).toEqual([
    [
      { x: 5, y: PLOT_HEIGHT },
      { x: 15, y: 0 },
    ],
    [{ x: 45, y: 0 }],
  ]);
});

test.each([
  [-20, 0],
  [15, 1],
  [300, 29],
  [400, 29],
])('maps x = %i to day %i', (x, expectedIndex) => {
  expect(getDayIndex(x, 300, 30)).toBe(expectedIndex);
});
