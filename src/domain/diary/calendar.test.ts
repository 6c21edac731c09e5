import { setTimeZone, TEST_TIME_ZONES } from '../../../dev/testing/timeZone';
import {
  addLocalMonths,
  listDatesBackwards,
  listMonthDates,
  listMonthWeeks,
  listWeekDates,
} from './calendar';

test.each(TEST_TIME_ZONES)(
  'listDatesBackwards neither skips nor repeats a day of a leap year in %s',
  timeZone => {
    setTimeZone(timeZone);
    const expectedDates = Array.from({ length: 366 }, (_, index) =>
      new Date(Date.UTC(2028, 11, 31 - index)).toISOString().slice(0, 10),
    );

    expect(listDatesBackwards('2028-12-31', 366)).toEqual(expectedDates);
  },
);

describe('listWeekDates', () => {
  test.each([
    ['2027-03-15', '2027-03-09', '2027-03-15'],
    ['2027-03-09', '2027-03-09', '2027-03-15'],
    ['2027-03-08', '2027-03-02', '2027-03-08'],
  ])('puts %s in the week from %s to %s', (date, firstDate, lastDate) => {
    // Daylight saving starts on 14 March.
    setTimeZone('America/New_York');

    const dates = listWeekDates(date, '2027-03-15');

    expect([dates[0], dates[6]]).toEqual([firstDate, lastDate]);
  });
});

describe('listMonthWeeks', () => {
  test('starts each row on Monday', () => {
    expect(listMonthWeeks('2027-01')[0]).toEqual([
      null,
      null,
      null,
      null,
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  });

  test.each([
    ['2027-02', 4],
    ['2027-05', 6],
  ])('gives %s %d rows', (month, expectedRowCount) => {
    expect(listMonthWeeks(month)).toHaveLength(expectedRowCount);
  });
});

test('listMonthDates includes a leap day', () => {
  expect(listMonthDates('2028-02').pop()).toBe('2028-02-29');
});

test('addLocalMonths crosses the start of a year', () => {
  expect(addLocalMonths('2027-01', -1)).toBe('2026-12');
});
