import type { Transaction } from '../database/database';
import { getSettings, updateSettings } from '../database/settings';
import {
  clearNotebookTables,
  compactDatabase,
  insertErasedIds,
  insertErasures,
  listErasableIds,
} from '../database/sync/erasures';
import { IMAGE_DIRECTORY } from '../domain/images';
import { DEFAULT_SETTINGS } from '../domain/settings';
import type { LocalContext } from './syncContext';

/**
 * Removes the notebook from this device. The lock, account, entitlement and sync settings stay.
 * With sync on, it leaves a pending erasure for `finishPendingErasure` or the next `runSync`.
 */
export async function deleteAllData({ database, documentStore }: LocalContext): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const { syncEnabled } = await getSettings(transaction);
    if (syncEnabled) await createPendingErasure(transaction);
    await clearNotebookTables(transaction);

    const { reminderTime, recognitionScript, lastSyncAt } = DEFAULT_SETTINGS;
    await updateSettings(transaction, { reminderTime, recognitionScript, lastSyncAt });
  });
  await documentStore.removeDirectory(IMAGE_DIRECTORY);
  await compactDatabase(database);
}

async function createPendingErasure(transaction: Transaction): Promise<void> {
  const ids = await listErasableIds(transaction);
  await insertErasures(transaction, ids);
  await insertErasedIds(transaction, ids);
  await updateSettings(transaction, { pendingErasureAt: transaction.now });
}
