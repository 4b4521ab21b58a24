import { Directory, File, Paths } from 'expo-file-system';

import { expoDocumentStore } from './expoDocumentStore';

const BYTES = new Uint8Array([1, 2, 3]);

afterEach(async () => {
  jest.restoreAllMocks();
  await expoDocumentStore.removeDirectory('images');
});

test('writes a file into a directory that does not exist yet', async () => {
  await expoDocumentStore.writeFile('images/a.jpg', BYTES);

  expect(await expoDocumentStore.readFile('images/a.jpg')).toEqual(BYTES);
});

test('an import replaces the file of an interrupted one', async () => {
  const source = new File(Paths.cache, 'photo.jpg');
  source.write(BYTES);
  await expoDocumentStore.writeFile('images/a.jpg', new Uint8Array([1]));

  await expoDocumentStore.importFile(source.uri, 'images/a.jpg');

  expect(await expoDocumentStore.readFile('images/a.jpg')).toEqual(BYTES);
});

test('an import rejects when its source is missing', async () => {
  await expect(
    expoDocumentStore.importFile(new File(Paths.cache, 'missing.jpg').uri, 'images/a.jpg'),
  ).rejects.toThrow();
});

test('a URI follows the documents directory when it moves', () => {
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///moved/Documents/'));

  expect(expoDocumentStore.getUri('images/a.jpg')).toBe('file:///moved/Documents/images/a.jpg');
});

test('removing a missing file succeeds', async () => {
  await expect(expoDocumentStore.removeFile('images/missing.jpg')).resolves.toBeUndefined();
});

test('removing a directory removes its files', async () => {
  await expoDocumentStore.writeFile('images/a.jpg', BYTES);

  await expoDocumentStore.removeDirectory('images');

  expect(new File(Paths.document, 'images/a.jpg').exists).toBe(false);
});
