import { Directory, File, Paths } from 'expo-file-system';

import { createParentDirectory, removeIfPresent } from '../expoFileSystem';
import type { DocumentStore } from './documentStore';

export const expoDocumentStore: DocumentStore = {
  getUri: (path) => getFile(path).uri,
  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
  },
  readFile: (path) => getFile(path).bytes(),
  async writeFile(path, bytes) {
    prepareDestination(path).write(bytes);
  },
  async removeFile(path) {
    removeIfPresent(getFile(path));
  },
  async removeDirectory(path) {
    removeIfPresent(new Directory(Paths.document, path));
  },
};

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  createParentDirectory(file);
  return file;
}
