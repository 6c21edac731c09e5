import { setTimeZone, TEST_TIME_ZONES } from '../../../dev/testing/timeZone';
import { listDatesBackwards } from './calendar';
import {
  createLogTimestamp,
  createTimestamp,
  getTimestampDate,
  getTimestampTime,
  replaceTimestampTime,
} from './timestamp';

describe('createTimestamp', () => {
  test.each([
    ['America/New_York', '2027-03-13', '-05:00'],
    ['America/New_York', '2027-03-14', '-04:00'],
    ['Asia/Kathmandu', '2027-03-14', '+05:45'],
    ['Europe/London', '2027-01-10', '+00:00'],
  ])('uses the offset of %s on %s', (timeZone, date, expectedOffset) => {
    setTimeZone(timeZone);

    expect(createTimestamp(date, '12:00')).toBe(
      `${date}T12:00:00${expectedOffset}`,
    );
  });

  test.each(TEST_TIME_ZONES)(
    'keeps the date and time all year in %s, even a skipped hour',
    timeZone => {
      setTimeZone(timeZone);
      const inputs = listDatesBackwards('2027-12-31', 365).flatMap(date =>
        ['00:00', '02:15', '23:30'].map(time => [date, time]),
      );

      const outputs = inputs
        .map(([date, time]) => createTimestamp(date, time))
        .map(timestamp => [
          getTimestampDate(timestamp),
          getTimestampTime(timestamp),
        ]);

      expect(outputs).toEqual(inputs);
    },
  );
});

describe('createLogTimestamp', () => {
  const now = new Date('2027-03-16T03:30:00Z');
  beforeEach(() => setTimeZone('America/New_York'));

  test('uses the local date and not the UTC date', () => {
    expect(createLogTimestamp(now)).toBe('2027-03-15T23:30:00-04:00');
  });

  test('gives a past date the current time and that date’s offset', () => {
    expect(createLogTimestamp(now, '2027-03-03')).toBe(
      '2027-03-03T23:30:00-05:00',
    );
  });

  test('replaces a future date with today', () => {
    expect(createLogTimestamp(now, '2027-03-16')).toBe(
      '2027-03-15T23:30:00-04:00',
    );
  });

  test('distinguishes the two occurrences of a repeated hour', () => {
    const instants = ['2027-11-07T05:30:00Z', '2027-11-07T06:30:00Z'];

    expect(instants.map(text => createLogTimestamp(new Date(text)))).toEqual([
      '2027-11-07T01:30:00-04:00',
      '2027-11-07T01:30:00-05:00',
    ]);
  });
});

describe('replaceTimestampTime', () => {
  test('keeps the date and offset of an entry from another time zone', () => {
    setTimeZone('Europe/Paris');

    expect(replaceTimestampTime('2027-03-03T23:30:00-05:00', '22:00')).toBe(
      '2027-03-03T22:00:00-05:00',
    );
  });

  test('follows daylight saving within the device’s time zone', () => {
    setTimeZone('America/New_York');

    expect(replaceTimestampTime('2027-03-14T01:00:00-05:00', '09:00')).toBe(
      '2027-03-14T09:00:00-04:00',
    );
  });

  test('returns the same timestamp when the time is unchanged', () => {
    setTimeZone('America/New_York');
    const timestamp = '2027-11-07T01:30:42-05:00';

    expect(replaceTimestampTime(timestamp, '01:30')).toBe(timestamp);
  });
});
