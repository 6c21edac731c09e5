import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { openStores } from '../../dev/testing/createTestDependencies';
import formatVersion1 from './fixtures/formatVersion1.json';

// The fixture is what released apps have stored. Never edit it; add a migration.
function openFormatVersion1() {
  const entries = Object.entries(formatVersion1).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return openStores(createMemoryStorage(Object.fromEntries(entries)));
}

test.each([
  ['session', stores => stores.session.getState()],
  ['settings', stores => stores.settings.getState()],
  ['subscription', stores => stores.subscription.getState()],
  ['pendingDeletionTokens', stores => stores.pendingDeletionTokens.getState()],
  ['recentProductIds', stores => stores.products.recentIds.getState()],
  ['pendingUploadIds', stores => stores.products.pendingUploadIds.getState()],
  ['product:shake', stores => stores.products.records.get('shake')],
  ['product:cream', stores => stores.products.records.get('cream')],
  ['recipe:shake:0', stores => stores.diary.recipes.get('shake:0')],
  ['recipe:cream:0', stores => stores.diary.recipes.get('cream:0')],
  ['day:2027-01-05', stores => stores.diary.getDay('2027-01-05')],
])('loads %s from format version 1', (key, getValue) => {
  expect(getValue(openFormatVersion1())).toEqual(formatVersion1[key].data);
});

test("finds a product's entries through the format version 1 index", () => {
  expect(openFormatVersion1().diary.hasProductEntries('shake')).toBe(true);
});
