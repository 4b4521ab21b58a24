import { insertMistake, listTitles } from '../../test/builders/mistakes';
import {
  createDevicePair,
  createSyncedPair,
  listStoredKinds,
  readAllText,
  syncInOrder,
  writeImageFiles,
} from '../../test/builders/syncDevices';
import { getMistake } from '../database/mistakes/mistakeDetails';
import { runSync } from './runSync';
import { UnsupportedFormatError } from './syncErrors';

const IMAGE_FILE_NAME = 'v1.image.a.1.w.0';

function buildImageFile(overrides = {}) {
  const version = { id: 'a', updatedAt: 1, writeId: 'w', deleted: false };
  const record = { kind: 'image', ...version, mistakeId: 'm', width: 8, height: 6, ...overrides };
  return Buffer.from(`${JSON.stringify(record)}\nJPEG\nbytes`);
}

async function createPairWithUnsyncedImage() {
  const pair = await createDevicePair();
  const image = await writeImageFiles(pair.first, 'photo');
  return { ...pair, id: await insertMistake(pair.first.database, { image }) };
}

describe('images', () => {
  test('stores a downloaded image with a thumbnail', async () => {
    const { first, cloudStore } = await createDevicePair();
    cloudStore.files.set(IMAGE_FILE_NAME, buildImageFile());

    await runSync(first);

    const { files } = first.documentStore;
    expect([...files.keys()]).toEqual(['images/a.full.jpg', 'images/a.thumbnail.jpg']);
    expect(Buffer.from(files.get('images/a.full.jpg')).toString()).toBe('JPEG\nbytes');
  });

  test('uploads an image before its mistake', async () => {
    const { first, cloudStore } = await createPairWithUnsyncedImage();

    await runSync(first);

    expect([...cloudStore.files.keys()].join()).toMatch(/v1\.image\..*v1\.mistake\./);
  });

  test('a mistake that arrives one run before its image has a placeholder, then the image', async () => {
    const { first, second, cloudStore, id } = await createPairWithUnsyncedImage();
    cloudStore.setListingFilter((name) => !name.includes('.image.'));
    await syncInOrder(first, second);
    expect((await getMistake(second.database, id)).image.size).toBeNull();
    cloudStore.setListingFilter(() => true);

    await runSync(second);

    expect((await getMistake(second.database, id)).image.size).toEqual({ width: 800, height: 600 });
  });

  test('holds at most 4 downloaded images that are not stored yet', async () => {
    const { first, cloudStore } = await createDevicePair();
    for (const id of 'abcdefghij')
      cloudStore.files.set(`v1.image.${id}.1.w.0`, buildImageFile({ id }));
    const heldCounts = [];
    function countAndRead(name) {
      const storedCount = first.imageProcessor.resizeImage.mock.calls.length;
      heldCounts.push(heldCounts.length + 1 - storedCount);
      return cloudStore.read(name);
    }

    await runSync({ ...first, cloudStore: { ...cloudStore, read: countAndRead } });

    expect(Math.max(...heldCounts)).toBe(4);
  });

  test('skips an image that cannot be decoded, and leaves no file', async () => {
    const { first, cloudStore } = await createDevicePair();
    cloudStore.files.set(IMAGE_FILE_NAME, buildImageFile());
    first.imageProcessor.resizeImage.mockRejectedValue(new Error('Cannot decode image'));

    expect(await runSync(first)).toMatchObject({ skippedCount: 1 });
    expect(first.documentStore.files.size).toBe(0);
  });

  test('uploads a mistake whose image file is missing from the device', async () => {
    const { first, cloudStore } = await createPairWithUnsyncedImage();
    first.documentStore.files.clear();

    expect(await runSync(first)).toMatchObject({ skippedCount: 1 });
    expect(listStoredKinds(cloudStore)).toEqual(['mistake', 'subject']);
  });
});

describe('invalid files', () => {
  test.each([
    ['is empty', IMAGE_FILE_NAME, Buffer.from('')],
    ['is truncated', IMAGE_FILE_NAME, buildImageFile().subarray(0, 40)],
    ['has a field of the wrong type', IMAGE_FILE_NAME, buildImageFile({ width: '8' })],
    ['has another id than its name', IMAGE_FILE_NAME, buildImageFile({ id: 'b' })],
    ['has another version than its name', IMAGE_FILE_NAME, buildImageFile({ updatedAt: 2 })],
    ['has another kind than its name', 'v1.note.a.1.w.0', buildImageFile()],
    ['has a path as its id', IMAGE_FILE_NAME, buildImageFile({ id: '../errata' })],
    ['has a path as its mistakeId', IMAGE_FILE_NAME, buildImageFile({ mistakeId: '../m' })],
    ['has a path in its name', 'v1.image./a/b.1.w.0', buildImageFile({ id: '/a/b' })],
    ['has an unknown kind', 'v1.video.a.1.w.0', buildImageFile({ kind: 'video' })],
    ['has a suffix after its name', `${IMAGE_FILE_NAME}.copy`, buildImageFile()],
  ])('skips, counts and keeps a file that %s', async (_description, name, bytes) => {
    const { first, cloudStore } = await createDevicePair();
    cloudStore.files.set(name, bytes);

    expect(await runSync(first)).toMatchObject({ skippedCount: 1 });
    expect([...cloudStore.files.keys()]).toEqual([name]);
    expect(readAllText(first.documentStore)).toBe('');
  });

  test('skips a mistake whose imageId is a path', async () => {
    const { first, second, cloudStore } = await createDevicePair();
    await insertMistake(first.database);
    await runSync(first);
    for (const [name, bytes] of cloudStore.files) {
      const text = Buffer.from(bytes).toString().replace('"imageId":null', '"imageId":"../a"');
      cloudStore.files.set(name, Buffer.from(text));
    }

    expect(await runSync(second)).toMatchObject({ skippedCount: 1 });
    expect(await listTitles(second.database)).toEqual([]);
  });

  test('keeps the readable version of a record whose newest file is invalid', async () => {
    const { first, second, cloudStore } = await createDevicePair();
    const id = await insertMistake(first.database, { notes: 'Readable' });
    await runSync(first);
    cloudStore.files.set(`v1.note.${id}.9999999999999.w.0`, Buffer.from('{'));

    await runSync(second);

    expect(await getMistake(second.database, id)).toMatchObject({ notes: 'Readable' });
    expect(listStoredKinds(cloudStore)).toEqual(['mistake', 'note', 'note', 'subject']);
  });

  test('retries a file that could not be read', async () => {
    const { first, second, cloudStore } = await createDevicePair();
    await insertMistake(first.database);
    await runSync(first);
    const read = () => Promise.reject(new Error('File is not downloaded'));
    await runSync({ ...second, cloudStore: { ...cloudStore, read } });

    expect(await runSync(second)).toMatchObject({ skippedCount: 0 });
    expect(await listTitles(second.database)).toEqual(['Solve 3x + 7 = 22']);
  });

  test('a file of a newer format stops the run before any transfer', async () => {
    const { first, cloudStore } = await createSyncedPair();
    await insertMistake(first.database);
    cloudStore.files.set('v2.any-layout', Buffer.from(''));

    await expect(runSync(first)).rejects.toThrow(UnsupportedFormatError);
    expect(cloudStore.calls).toEqual([{ method: 'list' }]);
  });
});
