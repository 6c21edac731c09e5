import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { MAX_PHOTO_EDGE, type PhotoLibrary } from '../photo';
import { deletePath } from './deletePath';
import { deletePickerCopies, savePhoto } from './photoFiles';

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
    const uri = response.assets?.[0]?.uri;
    if (!uri) {
      throw new Error(
        `launchImageLibrary returned no asset; errorCode is ${response.errorCode}`,
      );
    }
    // The picker keeps the EXIF metadata of a photo that it does not resize.
    const path = uri.replace('file://', '');
    try {
      return await savePhoto(await Images.loadFromFileAsync(path));
    } finally {
      await deletePath(path);
      await deletePickerCopies();
    }
  },
};
