import { createDiary } from '../../../dev/testing/createDiary';
import { readDiaryRange } from './diaryRange';
import { calculateTrend } from './trend';

const TODAY = '2026-04-01';

function calculateWeekTrend(days) {
  return calculateTrend(
    readDiaryRange(createDiary(TODAY, days).diary, TODAY, 7),
  );
}

test('has one item per date across a daylight saving change', () => {
  expect(calculateWeekTrend([]).days.map(({ date }) => date.slice(5))).toEqual([
    '03-26',
    '03-27',
    '03-28',
    '03-29',
    '03-30',
    '03-31',
    '04-01',
  ]);
});

test('leaves a gap for a day with only an unrated entry', () => {
  expect(calculateWeekTrend([{ ate: ['Zxqv'] }]).days[6]).toEqual({
    date: TODAY,
    score: null,
    severity: null,
  });
});

test('averages the daily values without the gaps', () => {
  const days = [
    { severity: 0, applied: ['Coconut oil', 'Water'] },
    {},
    { severity: 3, ate: ['Oats'] },
  ];

  expect(calculateWeekTrend(days).averages).toEqual({
    score: 97,
    severity: 1.5,
  });
});
