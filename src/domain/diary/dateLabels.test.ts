import { setTimeZone } from '../../../dev/testing/timeZone';
import { formatDayPhrase, formatDayTitle, formatTime } from './dateLabels';

const TODAY = '2027-03-15';

test.each([
  ['2027-03-15', 'Today', 'today'],
  ['2027-03-14', 'Yesterday', 'yesterday'],
  ['2027-03-03', 'Wed 3 Mar', 'Wed 3 Mar'],
  ['2026-03-03', '3 Mar 2026', '3 Mar 2026'],
])('labels %s as %s', (date, expectedTitle, expectedPhrase) => {
  expect(formatDayTitle(date, TODAY)).toBe(expectedTitle);
  expect(formatDayPhrase(date, TODAY)).toBe(expectedPhrase);
});

test('formatTime ignores the device’s time zone', () => {
  setTimeZone('Asia/Kathmandu');

  expect(formatTime('08:10')).toMatch(/8[:.]10/);
});
