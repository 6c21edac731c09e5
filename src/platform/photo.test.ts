import { calculateUploadSize } from './photo';

describe('calculateUploadSize', () => {
  it.each([
    ['scales a portrait photo by its height', [3024, 4032], [1536, 2048]],
    ['scales a landscape photo by its width', [4032, 3024], [2048, 1536]],
    ['does not enlarge a small photo', [800, 600], [800, 600]],
    ['keeps each edge at least one pixel', [20000, 2], [2048, 1]],
  ] as const)('%s', (_title, [width, height], expected) => {
    expect(calculateUploadSize({ width, height })).toEqual({
      width: expected[0],
      height: expected[1],
    });
  });
});
