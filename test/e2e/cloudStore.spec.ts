import { expect, test } from '@playwright/test';

import type { CloudStore } from '../../src/services/cloudStore/cloudStore';
import { createFakeCloudStore } from '../fakes/fakeCloudStore';
import { createSubscriberStore } from './support/serverStore';

const NAME = 'v1.note.first.1773050400000.write-1.0';
const OTHER_NAME = 'v1.image.second.1773050400000.write-2.0';
const BYTES = Uint8Array.of(1, 2, 3);

const STORE_FACTORIES = { 'in-memory': createFakeCloudStore, server: createSubscriberStore };

for (const [storeName, createStore] of Object.entries(STORE_FACTORIES)) {
  test.describe(`the ${storeName} CloudStore`, () => {
    let store: CloudStore;
    test.beforeEach(async () => {
      store = await createStore();
    });

    test('lists the written files', async () => {
      await Promise.all([store.write(NAME, BYTES), store.write(OTHER_NAME, BYTES)]);

      expect(new Set(await store.list())).toEqual(new Set([NAME, OTHER_NAME]));
    });

    test('repeats a listing that has not changed', async () => {
      await store.write(NAME, BYTES);
      await store.list();

      expect(await store.list()).toEqual([NAME]);
    });

    test('lists a file written after the previous listing', async () => {
      await store.list();

      await store.write(NAME, BYTES);

      expect(await store.list()).toEqual([NAME]);
    });

    test('omits a file removed after the previous listing', async () => {
      await store.write(NAME, BYTES);
      await store.list();

      await store.remove(NAME);

      expect(await store.list()).toEqual([]);
    });

    test('preserves every byte value in a 2 MB file', async () => {
      const bytes = Uint8Array.from({ length: 2_000_000 }, (_, index) => index % 256);

      await store.write(OTHER_NAME, bytes);

      expect(Buffer.compare(await store.read(OTHER_NAME), bytes)).toBe(0);
    });

    test('replaces a file of the same name', async () => {
      await store.write(NAME, BYTES);

      await store.write(NAME, Uint8Array.of(4));

      expect(await store.read(NAME)).toEqual(Uint8Array.of(4));
    });

    test('reads a missing file as null', async () => {
      expect(await store.read(NAME)).toBeNull();
    });

    test('ignores the removal of a missing file', async () => {
      await expect(store.remove(NAME)).resolves.toBeUndefined();
    });
  });
}
