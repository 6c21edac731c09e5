import { servingsTextSchema, stepServings } from './servings';

describe('servingsTextSchema', () => {
  test.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    ['0.25', 0.25],
    ['10', 10],
  ])('accepts %j', (text, expected) => {
    expect(servingsTextSchema.parse(text)).toBe(expected);
  });

  test.each(['', '0', '0.24', '10,1', 'two'])(
    'rejects %j with the allowed range',
    text => {
      expect(servingsTextSchema.safeParse(text).error.issues[0].message).toBe(
        'Enter a number from 0.25 to 10',
      );
    },
  );
});

test.each([
  [1, 1, 1.5],
  [1, -1, 0.75],
  [0.75, 1, 1],
  [1.2, 1, 1.5],
  [1.2, -1, 1],
  [0.25, -1, 0.25],
  [10, 1, 10],
  [40, -1, 10],
])(
  'stepServings moves %d in direction %d to %d',
  (servings, direction, expected) => {
    expect(stepServings(servings, direction)).toBe(expected);
  },
);
