import { exists, unlink } from 'react-native-fs';

/** Deletes a file or a directory tree. A missing `path` is not an error. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
