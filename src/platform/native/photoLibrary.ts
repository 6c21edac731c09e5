import { type Asset, launchImageLibrary } from 'react-native-image-picker';
import { type Image, Images } from 'react-native-nitro-image';
import { MAX_PHOTO_EDGE, type PhotoLibrary } from '../photo';
import { deletePath } from './deletePath';
import { deletePickerCopies, savePhoto } from './photoFiles';

/**
 * Android decodes without applying EXIF orientation, and the picker reports only
 * the upright size. A quarter turn clockwise is that of a phone held upright;
 * the server also reads the rarer upside-down result.
 */
async function loadUprightImage(
  path: string,
  { width = 0, height = 0 }: Asset,
): Promise<Image> {
  const image = await Images.loadFromFileAsync(path);
  const isSideways = (width - height) * (image.width - image.height) < 0;
  return isSideways
    ? image.rotateAsync(90).finally(() => image.dispose())
    : image;
}

export const photoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_PHOTO_EDGE,
      maxHeight: MAX_PHOTO_EDGE,
    });
    if (response.didCancel) {
      return null;
    }
    const asset = response.assets?.[0];
    if (!asset?.uri) {
      throw new Error(
        `launchImageLibrary returned no asset; errorCode is ${response.errorCode}`,
      );
    }
    // The picker keeps the EXIF metadata of a photo that it does not resize.
    const path = asset.uri.replace('file://', '');
    try {
      return await savePhoto(await loadUprightImage(path, asset));
    } finally {
      await deletePath(path);
      await deletePickerCopies();
    }
  },
};
