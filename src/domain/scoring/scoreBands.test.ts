import { getScoreBand } from './scoreBands';

test.each([
  [100, 'friendly'],
  [80, 'friendly'],
  [79, 'caution'],
  [50, 'caution'],
  [49, 'trigger'],
  [0, 'trigger'],
])('maps %i to %s', (score, expectedBand) => {
  expect(getScoreBand(score)).toBe(expectedBand);
});
