import { z } from 'zod/v3';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createRecordStore } from './recordStore';
import { createVersionedStorage } from './versionedStorage';

function openStore(storage, onUnreadable = () => {}) {
  return createRecordStore(
    createVersionedStorage(storage, onUnreadable),
    'item',
    z.object({ count: z.number() }),
  );
}

function getSetAsideValues(storage) {
  return storage
    .getAllKeys()
    .filter(key => key.startsWith('unreadable:'))
    .map(storage.getString);
}

test('returns a saved record after a restart', () => {
  const storage = createMemoryStorage();
  openStore(storage).save('a', { count: 1 });

  expect(openStore(storage).getAll()).toEqual([{ count: 1 }]);
});

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a value off the schema', '{"version":1,"data":{"count":"one"}}'],
  ['a newer format version', '{"version":2,"data":{"count":1}}'],
])('sets %s aside before saving to the same key', (_kind, text) => {
  const storage = createMemoryStorage({ 'item:a': text });

  openStore(storage).save('a', { count: 2 });

  expect(getSetAsideValues(storage)).toEqual([text]);
});

test('loads the other records when one is unreadable', () => {
  const storage = createMemoryStorage({ 'item:a': '{' });
  openStore(storage).save('b', { count: 2 });

  expect(openStore(storage).getAll()).toEqual([{ count: 2 }]);
});

test('reports an unreadable record once', () => {
  const storage = createMemoryStorage({ 'item:a': '{' });
  const onUnreadable = jest.fn();

  openStore(storage, onUnreadable).get('a');
  openStore(storage, onUnreadable).get('a');

  expect(onUnreadable).toHaveBeenCalledTimes(1);
});

test('keeps the previous record when the write fails', () => {
  const storage = createMemoryStorage();
  const store = openStore(storage);
  store.save('a', { count: 1 });
  storage.set = () => {
    throw new Error('No space left on device');
  };

  expect(() => store.save('a', { count: 2 })).toThrow('No space');
  expect(store.get('a')).toEqual({ count: 1 });
});

test('refuses to write a record that could not be loaded again', () => {
  const store = openStore(createMemoryStorage());

  expect(() => store.save('a', { count: NaN })).toThrow();
});
