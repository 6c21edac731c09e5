import { CachesDirectoryPath, mkdir, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import type { FileSharing } from '../fileSharing';
import { deletePath } from './deletePath';

// On Android, react-native-share exposes only the caches directory.
const exportDirectory = `${CachesDirectoryPath}/exports`;

export const fileSharing: FileSharing = {
  async shareFile({ name, mimeType, content }) {
    // The receiving app can read a file after the sheet closes, so an export is
    // kept until the next one.
    await deletePath(exportDirectory);
    await mkdir(exportDirectory);
    const path = `${exportDirectory}/${name}`;
    await writeFile(path, content, 'utf8');
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
  deleteSharedFiles: () => deletePath(exportDirectory),
};
