import { launchImageLibrary } from 'react-native-image-picker';
import { type Image, Images } from 'react-native-nitro-image';
import { deleteAbandonedPhotos } from './photoFiles';
import { photoLibrary } from './photoLibrary';

/** Maps each file's path to its pixel size. */
const mockFiles = new Map<string, string>();

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));
jest.mock('react-native-fs', () => {
  const findPaths = (prefix: string) =>
    [...mockFiles.keys()].filter(path => path.startsWith(prefix));
  return {
    CachesDirectoryPath: '/caches',
    exists: async (path: string) => findPaths(path).length > 0,
    unlink: async (path: string) =>
      findPaths(path).forEach(match => mockFiles.delete(match)),
    readDir: async (directory: string) =>
      findPaths(directory).map(path => ({ path, name: path.split('/')[2] })),
  };
});

function createImage(width: number, height: number): Image {
  const image: Partial<Image> = {
    width,
    height,
    resizeAsync: async (newWidth, newHeight) =>
      createImage(newWidth, newHeight),
    rotateAsync: async () => createImage(height, width),
    async saveToFileAsync(path) {
      mockFiles.set(path, `${width}x${height}`);
    },
    dispose: jest.fn(),
  };
  return image as Image;
}

beforeEach(() => {
  mockFiles.clear();
  mockFiles.set('/tmp/picked.jpg', '3000x4000');
  mockFiles.set('/caches/rn_image_picker_lib_temp_1.jpg', '3000x4000');
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri: 'file:///tmp/picked.jpg' }] });
  jest
    .mocked(Images.loadFromFileAsync)
    .mockResolvedValue(createImage(3000, 4000));
});

describe('pickPhoto', () => {
  it('leaves only a downscaled, re-encoded copy on disk', async () => {
    const photo = await photoLibrary.pickPhoto();
    expect([...mockFiles]).toEqual([
      [photo?.previewUri.replace('file://', ''), '1536x2048'],
    ]);
  });

  it('rotates a portrait photo that was decoded sideways', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [{ uri: 'file:///tmp/picked.jpg', width: 3000, height: 4000 }],
    });
    jest
      .mocked(Images.loadFromFileAsync)
      .mockResolvedValue(createImage(4000, 3000));
    await photoLibrary.pickPhoto();
    expect([...mockFiles.values()]).toEqual(['1536x2048']);
  });

  it('leaves no file after discard', async () => {
    const photo = await photoLibrary.pickPhoto();
    await photo?.discard();
    expect(mockFiles.size).toBe(0);
  });

  it('deletes the picked file when it cannot be decoded', async () => {
    jest
      .mocked(Images.loadFromFileAsync)
      .mockRejectedValue(new Error('Decoding failed'));
    await expect(photoLibrary.pickPhoto()).rejects.toThrow('Decoding failed');
    expect(mockFiles.size).toBe(0);
  });

  it('resolves with null when the user cancels', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
    await expect(photoLibrary.pickPhoto()).resolves.toBeNull();
  });

  it('rejects when the picker reports an error', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ errorCode: 'permission' });
    await expect(photoLibrary.pickPhoto()).rejects.toThrow(
      'errorCode is permission',
    );
  });
});

describe('deleteAbandonedPhotos', () => {
  it('deletes photos that were never discarded, and no other file', async () => {
    mockFiles.set('/caches/exports/log.csv', '');
    await photoLibrary.pickPhoto();

    await deleteAbandonedPhotos();

    expect([...mockFiles.keys()]).toEqual(['/caches/exports/log.csv']);
  });
});
