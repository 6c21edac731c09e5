import { createStorage } from './storage';

// react-native-mmkv uses its own in-memory implementation under Jest.
jest.mock('react-native-nitro-modules', () => ({}));

describe('createStorage', () => {
  it('keeps only the live keys after compaction', () => {
    const storage = createStorage('test');
    storage.set('token', 'kept');
    storage.set('diary', 'removed');
    storage.remove('diary');

    storage.compact();

    expect(storage.getAllKeys()).toEqual(['token']);
    expect(storage.getString('token')).toBe('kept');
  });
});
