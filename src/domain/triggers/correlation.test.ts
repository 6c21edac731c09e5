import { calculatePValue, createCorrelator } from './correlation';

function createObservations(dayNumbers, severities) {
  return dayNumbers.map((dayNumber, index) => ({
    dayNumber,
    severity: severities[index],
  }));
}

test('equals generalized least squares with an AR(1) covariance across gaps', () => {
  const observations = createObservations(
    [0, 1, 2, 4, 5, 8, 9, 10],
    [1, 3, 4, 1, 2, 4, 3, 0],
  );
  const membership = [0, 1, 1, 0, 0, 1, 1, 0].map(Boolean);

  // Computed by inverting the full covariance matrix 0.6^|i - j|.
  expect(createCorrelator(observations)(membership)).toBeCloseTo(0.905759, 6);
});

test('returns 0 when severity is constant', () => {
  const observations = createObservations([0, 1, 3, 4], [3, 3, 3, 3]);

  expect(createCorrelator(observations)([true, false, true, false])).toBe(0);
});

test('matches the tabulated one-sided critical correlation', () => {
  expect(calculatePValue(0.658, 12)).toBeCloseTo(0.01, 4);
});

test.each([
  [1, 0],
  [1 + Number.EPSILON, 0],
  [-1, 1],
])('gives correlation %p the p-value %p', (correlation, expectedPValue) => {
  expect(calculatePValue(correlation, 10)).toBe(expectedPValue);
});
