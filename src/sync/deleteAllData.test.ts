import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openTestDatabase } from '../../test/builders/database';
import { insertMistake, insertRating, listTitles } from '../../test/builders/mistakes';
import {
  createSyncedPair,
  dumpTables,
  editMistake,
  listStoredKinds,
  readAllText,
  selectValues,
  syncInOrder,
} from '../../test/builders/syncDevices';
import { createFakeDocumentStore } from '../../test/fakes/fakeDocumentStore';
import { openLibsqlConnection } from '../../test/fakes/libsqlConnection';
import { getSettings, updateSettings } from '../database/settings';
import { deleteAllData } from './deleteAllData';
import { finishPendingErasure, runSync } from './runSync';

async function createErasedPair(settings = {}) {
  const pair = await createSyncedPair({
    notes: 'private note',
    tagNames: ['private tag'],
    imageContent: 'private photo',
  });
  await pair.first.database.runTransaction((transaction) => updateSettings(transaction, settings));
  await deleteAllData(pair.first);
  return pair;
}

async function listNonEmptyTables(device) {
  const tables = await dumpTables(device);
  return Object.keys(tables).filter((name) => tables[name].length > 0);
}

describe('on the device', () => {
  test('leaves only the settings when sync is off', async () => {
    const { first } = await createErasedPair({ syncEnabled: false });

    expect(await listNonEmptyTables(first)).toEqual(['settings']);
  });

  test('removes the image files', async () => {
    const { first } = await createErasedPair();

    expect(first.documentStore.files.size).toBe(0);
  });

  test('resets the reminder, and keeps the lock and the entitlement', async () => {
    const { first } = await createErasedPair({
      reminderTime: '18:30',
      lockEnabled: true,
      entitlementActive: true,
    });

    expect(await getSettings(first.database)).toMatchObject({
      reminderTime: null,
      lockEnabled: true,
      entitlementActive: true,
    });
  });

  test('leaves no deleted text in the database file or its WAL', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'errata-'));
    const hasDeletedText = () =>
      readdirSync(directory).some((name) =>
        readFileSync(join(directory, name)).includes('private'),
      );
    const database = await openTestDatabase({
      connection: openLibsqlConnection(join(directory, 'errata.db')),
    });
    try {
      await insertMistake(database, { problemText: 'private text in the file '.repeat(200) });
      await database.connection.executeScript('PRAGMA wal_checkpoint');
      await insertMistake(database, { problemText: 'private text in the WAL' });
      expect(hasDeletedText()).toBe(true);

      await deleteAllData({
        database,
        clock: database.clock,
        documentStore: createFakeDocumentStore(),
      });

      expect(hasDeletedText()).toBe(false);
    } finally {
      await database.connection.close();
      rmSync(directory, { recursive: true });
    }
  });
});

describe('in the store', () => {
  test('makes no call when sync is off', async () => {
    const { first, cloudStore } = await createErasedPair({ syncEnabled: false });

    await finishPendingErasure(first);

    expect(cloudStore.calls).toEqual([]);
  });

  test('writes one erasure and then removes the files', async () => {
    const { first, cloudStore } = await createErasedPair();

    await finishPendingErasure(first);

    const methods = cloudStore.calls.map(({ method }) => method);
    expect(methods).toEqual(['list', 'write', 'remove', 'remove', 'remove', 'remove', 'remove']);
    expect(listStoredKinds(cloudStore)).toEqual(['erasure']);
    expect(readAllText(cloudStore)).not.toContain('private');
  });

  test('finishPendingErasure uploads no mistake that was saved afterwards', async () => {
    const { first, cloudStore } = await createErasedPair();
    await insertMistake(first.database);

    await finishPendingErasure(first);

    expect(listStoredKinds(cloudStore)).toEqual(['erasure']);
  });

  test.each(['list', 'write', 'remove'])(
    'the next run finishes without a download after %s has failed',
    async (method) => {
      const { first, cloudStore } = await createErasedPair();
      cloudStore.setFailure('offline', method);
      await expect(finishPendingErasure(first)).rejects.toMatchObject({ code: 'offline' });
      cloudStore.setFailure('unavailable', 'read');

      await runSync(first);

      expect(listStoredKinds(cloudStore)).toEqual(['erasure']);
      expect(await getSettings(first.database)).toMatchObject({ pendingErasureAt: null });
    },
  );

  test('erases the records that this device had not downloaded', async () => {
    const { first, second, cloudStore } = await createSyncedPair();
    await insertMistake(second.database);
    await runSync(second);

    await deleteAllData(first);
    await finishPendingErasure(first);
    await runSync(second);

    expect(listStoredKinds(cloudStore)).toEqual(['erasure', 'erasure']);
  });
});

describe('on other devices', () => {
  test('drops the records and their image files', async () => {
    const { first, second } = await createErasedPair();

    await syncInOrder(first, second);

    expect(await listNonEmptyTables(second)).toEqual(['erased_ids', 'erasures', 'settings']);
    expect(second.documentStore.files.size).toBe(0);
  });

  test('a newer edit does not restore an erased mistake', async () => {
    const { first, second, advanceClocks, id } = await createErasedPair();
    advanceClocks({ hours: 1 });
    await editMistake(second, id, { problemText: 'Edited' });

    await syncInOrder(second, first, second);

    expect(await listTitles(second.database)).toEqual([]);
  });

  test('a later review of an erased mistake is erased too', async () => {
    const { first, second, cloudStore, advanceClocks, id } = await createErasedPair();
    advanceClocks({ hours: 1 });
    await insertRating(second.database, id, 'good');

    await syncInOrder(second, first);

    expect(await selectValues(first, 'select id from review_logs')).toEqual([]);
    expect(listStoredKinds(cloudStore)).toEqual(['erasure']);
  });

  test('a mistake that was saved while the erasure was pending survives', async () => {
    const { first, second, advanceClocks } = await createErasedPair();
    advanceClocks({ hours: 1 });
    await insertMistake(second.database, { problemText: 'New work' });

    await syncInOrder(second, first, second);

    expect(await listTitles(second.database)).toEqual(['New work']);
  });
});
