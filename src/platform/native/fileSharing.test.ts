import { unlink, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import { fileSharing } from './fileSharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('fileSharing', () => {
  it('shares a UTF-8 file from the caches directory', async () => {
    await fileSharing.shareFile({
      name: 'log.csv',
      mimeType: 'text/csv',
      content: 'crème',
    });

    expect(writeFile).toHaveBeenCalledWith(
      '/caches/exports/log.csv',
      'crème',
      'utf8',
    );
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///caches/exports/log.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it('deletes the export directory', async () => {
    await fileSharing.deleteSharedFiles();
    expect(unlink).toHaveBeenCalledWith('/caches/exports');
  });
});
