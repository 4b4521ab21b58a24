import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { expoTemporaryFiles } from './expoTemporaryFiles';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const BYTES = new Uint8Array([1, 2]);

function createCachedFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(BYTES);
  return file.uri;
}

test('writes the chunks in order', async () => {
  const uri = await expoTemporaryFiles.writeFile('exports/a.zip', [BYTES, new Uint8Array([3])]);

  expect(await new File(uri).bytes()).toEqual(new Uint8Array([1, 2, 3]));
});

test('a write replaces the file at its path', async () => {
  await expoTemporaryFiles.writeFile('b.md', [new Uint8Array([9])]);

  const uri = await expoTemporaryFiles.writeFile('b.md', [BYTES]);

  expect(await new File(uri).bytes()).toEqual(BYTES);
});

test('moves a file into a directory that does not exist yet', async () => {
  const sourceUri = createCachedFile('Print/output.pdf');

  const uri = await expoTemporaryFiles.moveFile(sourceUri, 'exports/1/Errata Math.pdf');

  expect(await new File(uri).bytes()).toEqual(BYTES);
  expect(new File(sourceUri).exists).toBe(false);
});

test.each(['uploads/part', 'uploads'])('removing %j removes uploads/part', async (path) => {
  const uri = await expoTemporaryFiles.writeFile('uploads/part', [BYTES]);

  await expoTemporaryFiles.removePath(path);

  expect(new File(uri).exists).toBe(false);
});

test('removing a missing path succeeds', async () => {
  await expect(expoTemporaryFiles.removePath('missing')).resolves.toBeUndefined();
});

test.each([
  'temporary/a.pdf',
  'Camera/a.jpg',
  'ImageManipulator/a.jpg',
  'ImagePicker/a.heic',
  'Print/a.pdf',
])('removeAllFiles removes %j', async (path) => {
  const uri = createCachedFile(path);

  await expoTemporaryFiles.removeAllFiles();

  expect(new File(uri).exists).toBe(false);
});

test('removeAllFiles clears the caches of displayed photos', async () => {
  await expoTemporaryFiles.removeAllFiles();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
