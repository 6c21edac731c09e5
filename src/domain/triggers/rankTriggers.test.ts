import fc from 'fast-check';
import { addLocalDays } from '../diary/localDate';
import { rankTriggers } from './rankTriggers';

// The range crosses a month end and the European change to summer time.
const DATES = Array.from({ length: 60 }, (_, index) =>
  addLocalDays('2026-03-20', index),
);
const FLARE_EXPOSURES = [0, 5, 10, 15, 20, 25];

function createChecks(severities) {
  return severities.flatMap((severity, index) =>
    severity === null ? [] : { date: DATES[index], severity },
  );
}

function createCandidate(key, dayIndexes) {
  return { key, exposureDates: dayIndexes.map(index => DATES[index]) };
}

function isInWindow(dayIndexes, index) {
  return dayIndexes.includes(index - 1) || dayIndexes.includes(index - 2);
}

function createFlareChecks(dayIndexes, dayCount = 30) {
  return createChecks(
    Array.from({ length: dayCount }, (_, index) =>
      isInWindow(dayIndexes, index) ? 4 : 1,
    ),
  );
}

test('lift is the mean in the window minus the mean outside it', () => {
  const calculateMean = values =>
    values.reduce((total, value) => total + value) / values.length;
  fc.assert(
    fc.property(
      fc.array(fc.option(fc.integer({ min: 0, max: 5 })), {
        minLength: 30,
        maxLength: 30,
      }),
      fc.uniqueArray(fc.integer({ min: 0, max: 29 }), {
        minLength: 3,
        maxLength: 10,
      }),
      (severities, dayIndexes) => {
        const [inside, outside] = [true, false].map(side =>
          severities.filter(
            (severity, index) =>
              severity !== null && isInWindow(dayIndexes, index) === side,
          ),
        );
        fc.pre(inside.length > 0 && outside.length > 0);

        const [row] = rankTriggers(createChecks(severities), [
          createCandidate('milk', dayIndexes),
        ]);

        expect(row.lift).toBeCloseTo(
          calculateMean(inside) - calculateMean(outside),
        );
      },
    ),
    { seed: 1 },
  );
});

test('lists dairy with a positive lift and low confidence for any 4 of 14 days', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({ min: 0, max: 12 }), {
        minLength: 4,
        maxLength: 4,
      }),
      dayIndexes => {
        const checks = createChecks(
          DATES.slice(0, 14).map((_, index) =>
            dayIndexes.includes(index - 1) ? 4 : 1,
          ),
        );

        const [row] = rankTriggers(checks, [
          createCandidate('igf1', dayIndexes),
        ]);

        expect(row.lift).toBeGreaterThan(0);
        expect(row.confidence).toBe('low');
      },
    ),
    { seed: 1 },
  );
});

test.each([
  [3, 'low'],
  [5, 'low'],
  [6, 'medium'],
  [11, 'medium'],
  [12, 'high'],
])('gives %i exposures %s confidence', (exposureCount, confidence) => {
  const dayIndexes = Array.from({ length: exposureCount }, (_, index) => index);

  expect(
    rankTriggers(createFlareChecks(dayIndexes), [
      createCandidate('milk', dayIndexes),
    ]),
  ).toMatchObject([{ exposureCount, confidence }]);
});

test('omits a candidate with fewer than 3 distinct exposure days', () => {
  expect(
    rankTriggers(createFlareChecks([0, 5]), [
      createCandidate('milk', [0, 5, 5]),
    ]),
  ).toEqual([]);
});

test('omits a candidate whose window holds every check', () => {
  const checks = createChecks([null, 1, 2, 3, 1, 2, 3]);

  expect(rankTriggers(checks, [createCandidate('milk', [0, 2, 4])])).toEqual(
    [],
  );
});

test('returns no rows without checks', () => {
  expect(rankTriggers([], [createCandidate('milk', [0, 2, 4])])).toEqual([]);
});

test('merges candidates with identical exposure days, category first', () => {
  const rows = rankTriggers(createFlareChecks(FLARE_EXPOSURES), [
    createCandidate('whey', FLARE_EXPOSURES),
    createCandidate('igf1', [...FLARE_EXPOSURES].reverse()),
  ]);

  expect(rows.map(row => row.keys)).toEqual([['igf1', 'whey']]);
});

test('marks only the top row', () => {
  const rows = rankTriggers(createFlareChecks(FLARE_EXPOSURES), [
    createCandidate('cocoa', FLARE_EXPOSURES.slice(1)),
    createCandidate('milk', FLARE_EXPOSURES),
  ]);

  expect(rows).toMatchObject([
    { keys: ['milk'], isSignificant: true },
    { keys: ['cocoa'], isSignificant: false },
  ]);
});

test('does not mark a candidate followed by clearer skin', () => {
  const checks = createFlareChecks(FLARE_EXPOSURES).map(check => ({
    ...check,
    severity: 5 - check.severity,
  }));

  expect(
    rankTriggers(checks, [createCandidate('salmon', FLARE_EXPOSURES)]),
  ).toMatchObject([{ lift: -3, isSignificant: false }]);
});

test('puts a row with fewer than 3 checks in its window last', () => {
  const checks = createChecks([1, 1, 0, 1, 1, 0, 1, 1, 0, 1, 5, 5]);

  const rows = rankTriggers(checks, [
    createCandidate('untested', [9, 10, 11]),
    createCandidate('tested', [0, 3, 6]),
  ]);

  expect(rows).toMatchObject([
    { keys: ['tested'] },
    { keys: ['untested'], isSignificant: false },
  ]);
});

test('withdraws a borderline mark when more rows are tested', () => {
  const checks = createChecks([
    1, 2, 2, 1, 2, 1, 3, 1, 1, 0, 1, 2, 2, 2, 1, 1, 2, 3, 1, 2,
  ]);
  const milk = createCandidate('milk', [0, 5, 10, 15]);
  const others = Array.from({ length: 12 }, (_, index) =>
    createCandidate(`other-${index}`, [index, index + 3, index + 6]),
  );

  expect(rankTriggers(checks, [milk])[0].isSignificant).toBe(true);
  expect(rankTriggers(checks, [milk, ...others])[0]).toMatchObject({
    keys: ['milk'],
    isSignificant: false,
  });
});

test('does not depend on the order of the checks', () => {
  const checks = createFlareChecks(FLARE_EXPOSURES);
  const candidates = [
    createCandidate('cocoa', [1, 9, 14, 20]),
    createCandidate('milk', FLARE_EXPOSURES),
  ];

  expect(rankTriggers([...checks].reverse(), candidates)).toEqual(
    rankTriggers(checks, candidates),
  );
});
