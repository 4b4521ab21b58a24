import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { createParentDirectory, removeIfPresent } from '../expoFileSystem';
import type { TemporaryFiles } from './temporaryFiles';

const ROOT_DIRECTORY = 'temporary';

/** The output directories of Expo's modules, which leave the removal of their files to the app. */
const LIBRARY_DIRECTORIES = ['Camera', 'ImageManipulator', 'ImagePicker', 'Print'];

export const expoTemporaryFiles: TemporaryFiles = {
  async writeFile(path, chunks) {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    for await (const chunk of chunks) file.write(chunk, { append: true });
    return file.uri;
  },
  async moveFile(sourceUri, path) {
    const file = getFile(path);
    createParentDirectory(file);
    await new File(sourceUri).move(file, { overwrite: true });
    return file.uri;
  },
  async removePath(path) {
    removeIfPresent(getFile(path));
    removeIfPresent(new Directory(Paths.cache, ROOT_DIRECTORY, path));
  },
  async removeAllFiles() {
    for (const name of [ROOT_DIRECTORY, ...LIBRARY_DIRECTORIES]) {
      removeIfPresent(new Directory(Paths.cache, name));
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

function getFile(path: string): File {
  return new File(Paths.cache, ROOT_DIRECTORY, path);
}
