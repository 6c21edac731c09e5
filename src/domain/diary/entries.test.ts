import { createLogEntry } from '../../../dev/testing/diaryFactories';
import {
  calculateAverageScore,
  findUnrepeatedSkincare,
  rankProductIds,
  sortEntries,
} from './entries';

function createSkincareEntry(productId, time) {
  return createLogEntry({
    productId,
    kind: 'applied',
    at: `2027-03-03T${time}:00-05:00`,
  });
}

test('sortEntries orders by local time, whatever the offset', () => {
  const parisEntry = createLogEntry({ at: '2027-03-03T12:00:00+01:00' });
  const newYorkEntry = createLogEntry({ at: '2027-03-03T09:05:00-05:00' });

  expect(sortEntries([parisEntry, newYorkEntry])).toEqual([
    newYorkEntry,
    parisEntry,
  ]);
});

describe('calculateAverageScore', () => {
  test('counts a score of 0 and leaves out unrated entries', () => {
    const entries = [100, 0, null].map(scoreAtLog =>
      createLogEntry({ scoreAtLog }),
    );

    expect(calculateAverageScore(entries)).toBe(50);
  });

  test('returns null when no entry is rated', () => {
    expect(
      calculateAverageScore([createLogEntry({ scoreAtLog: null })]),
    ).toBeNull();
  });
});

describe('findUnrepeatedSkincare', () => {
  const morningEntry = createSkincareEntry('cleanser', '07:40');
  const eveningEntry = createSkincareEntry('cleanser', '22:00');

  test('leaves out food', () => {
    expect(
      findUnrepeatedSkincare([createLogEntry(), morningEntry], []),
    ).toEqual([morningEntry]);
  });

  test('returns the later use of a product that is logged once so far', () => {
    expect(
      findUnrepeatedSkincare(
        [eveningEntry, morningEntry],
        [createSkincareEntry('cleanser', '08:00')],
      ),
    ).toEqual([eveningEntry]);
  });
});

test('rankProductIds orders by frequency, then by first appearance', () => {
  const entries = ['soup', 'oats', 'cola', 'oats'].map(productId =>
    createLogEntry({ productId }),
  );

  expect(rankProductIds(entries)).toEqual(['oats', 'soup', 'cola']);
});
