import { formatLift, formatTrendSummary } from './insightsText';

test.each([
  [2.04, '+2.0'],
  [0.04, '<0.1'],
  [-0.04, '0.0'],
  [-0.6, '−0.6'],
])('formats the lift %p as %s', (lift, expectedText) => {
  expect(formatLift(lift)).toBe(expectedText);
});

test('summarizes the averages and the latest peak', () => {
  const days = [
    { date: '2026-04-01', score: 80, severity: 4 },
    { date: '2026-04-02', score: null, severity: 4 },
    { date: '2026-04-03', score: 91, severity: 1 },
  ];

  expect(
    formatTrendSummary({ days, averages: { score: 85.5, severity: 3 } }),
  ).toBe(
    'Chart of the last 3 days. Average product score 86 out of 100. Average breakout severity 3.0 out of 5, from 3 Skin Checks. Highest was 4, most recently on 2 April.',
  );
});

test('summarizes a range without data', () => {
  const averages = { score: null, severity: null };
  const days = ['2026-04-01', '2026-04-02'].map(date => ({
    date,
    ...averages,
  }));

  expect(formatTrendSummary({ days, averages })).toBe(
    'Chart of the last 2 days. No product scores. No Skin Checks.',
  );
});
