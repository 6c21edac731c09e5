import { CachesDirectoryPath, readDir } from 'react-native-fs';
import type { Image } from 'react-native-nitro-image';
import uuid from 'react-native-uuid';
import { calculateUploadSize, type Photo } from '../photo';
import { deletePath } from './deletePath';

const JPEG_QUALITY = 85;
const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';
const photoDirectory = `${CachesDirectoryPath}/photos`;

/**
 * Writes a downscaled JPEG and disposes of `image`. Encoding from pixels drops
 * the source's EXIF metadata.
 */
export async function savePhoto(image: Image): Promise<Photo> {
  const path = `${photoDirectory}/${uuid.v4()}.jpg`;
  const { width, height } = calculateUploadSize(image);
  let resizedImage: Image | undefined;
  try {
    resizedImage = await image.resizeAsync(width, height);
    await resizedImage.saveToFileAsync(path, 'jpg', JPEG_QUALITY);
  } finally {
    resizedImage?.dispose();
    image.dispose();
  }
  const uri = `file://${path}`;
  return {
    previewUri: uri,
    uploadPart: { uri, name: 'label.jpg', type: 'image/jpeg' },
    // deleteAbandonedPhotos removes a file that fails to delete here.
    discard: () => deletePath(path).catch(() => undefined),
  };
}

/** On Android, the picker also caches a full-size copy that it does not report. */
export async function deletePickerCopies(): Promise<void> {
  const entries = await readDir(CachesDirectoryPath);
  const copies = entries.filter(({ name }) =>
    name.startsWith(PICKER_FILE_PREFIX),
  );
  await Promise.all(copies.map(({ path }) => deletePath(path)));
}

/** Deletes the photos left by a process that was terminated during an upload. */
export async function deleteAbandonedPhotos(): Promise<void> {
  await Promise.allSettled([deletePath(photoDirectory), deletePickerCopies()]);
}
