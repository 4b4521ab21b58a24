import type { Duration } from 'date-fns';

import { setMistakeDeleted, updateMistake } from '../../src/database/mistakes/mistakeWrites';
import { getImagePath, IMAGE_VARIANTS } from '../../src/domain/images';
import type { MistakeInput } from '../../src/domain/mistake';
import type { SqlValue } from '../../src/services/sqlite/sqlConnection';
import { runSync } from '../../src/sync/runSync';
import { createFakeCaptureServices } from '../fakes/fakeCaptureServices';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeCloudStore, type FakeCloudStore } from '../fakes/fakeCloudStore';
import { createFakeDocumentStore } from '../fakes/fakeDocumentStore';
import { createIdSequence } from '../fakes/idSequence';
import { openTestDatabase, saveSettings } from './database';
import { insertMistake } from './mistakes';

/** Creates the `SyncContext` of a fresh install that has sync on. */
export async function createSyncDevice(cloudStore = createFakeCloudStore(), deviceIndex = 0) {
  const clock = createFakeClock();
  const createId = createIdSequence(deviceIndex);
  const database = await openTestDatabase({ clock, createId });
  await saveSettings(database, { syncEnabled: true });
  const documentStore = createFakeDocumentStore();
  const { imageProcessor } = createFakeCaptureServices();
  return { clock, cloudStore, createId, database, documentStore, imageProcessor };
}

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

export async function createDevicePair() {
  const cloudStore = createFakeCloudStore();
  const first = await createSyncDevice(cloudStore, 0);
  const second = await createSyncDevice(cloudStore, 1);
  function advanceClocks(duration: Duration) {
    for (const device of [first, second]) device.clock.advanceTime(duration);
  }
  return { first, second, cloudStore, advanceClocks };
}

/** Creates two devices that both hold one mistake. `imageContent` gives it a photo. */
export async function createSyncedPair({
  imageContent,
  ...input
}: Partial<MistakeInput> & { imageContent?: string } = {}) {
  const pair = await createDevicePair();
  const image = imageContent ? await writeImageFiles(pair.first, imageContent) : null;
  const id = await insertMistake(pair.first.database, { ...input, image });
  await syncInOrder(pair.first, pair.second);
  pair.cloudStore.calls.length = 0;
  return { ...pair, id };
}

export async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) await runSync(device);
}

/** Returns the `StoredImage` of new files that hold `content` as text. */
export async function writeImageFiles({ createId, documentStore }: SyncDevice, content: string) {
  const id = createId();
  for (const variant of IMAGE_VARIANTS) {
    await documentStore.writeFile(getImagePath(id, variant), new TextEncoder().encode(content));
  }
  return { id, size: { width: 800, height: 600 } };
}

export function editMistake({ database }: SyncDevice, id: string, changes: Partial<MistakeInput>) {
  return database.runTransaction((transaction) => updateMistake(transaction, id, changes));
}

export function deleteMistake({ database }: SyncDevice, id: string) {
  return database.runTransaction((transaction) =>
    setMistakeDeleted(transaction, { id, deleted: true }),
  );
}

/** Returns the first column of each row. */
export async function selectValues({ database }: SyncDevice, statement: string) {
  const rows = await database.connection.executeStatement(statement, []);
  return rows.map(([value]) => value);
}

/** Returns the rows of every table, keyed by table name. */
export async function dumpTables(device: SyncDevice) {
  const { executeStatement } = device.database.connection;
  const names = await selectValues(device, `select name from sqlite_master where type = 'table'`);
  const tables: Record<string, SqlValue[][]> = {};
  for (const name of names.sort()) {
    tables[name] = await executeStatement(`select * from ${name}`, []);
  }
  return tables;
}

export function listStoredKinds(cloudStore: FakeCloudStore) {
  return [...cloudStore.files.keys()].map((name) => name.split('.')[1]).sort();
}

/** Joins the contents of a fake store's files. */
export function readAllText({ files }: { files: Map<string, Uint8Array> }) {
  return Buffer.concat([...files.values()]).toString();
}
