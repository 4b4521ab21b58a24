import type { Database, Transaction } from '../../database/database';
import { getSettings, updateSettings } from '../../database/settings';
import { isSameTarget, type SyncTarget } from '../../domain/account/syncTarget';

/** Every commit makes the visible screen read again, so consecutive runs share one `lastSyncAt`. */
const LAST_SYNC_RESOLUTION_MS = 30_000;

export async function enableSync(transaction: Transaction, target: SyncTarget): Promise<void> {
  const { syncTarget } = await getSettings(transaction);
  if (syncTarget && !isSameTarget(syncTarget, target)) {
    // An erasure that is pending for the previous account would erase the files of the new one.
    await updateSettings(transaction, { lastSyncAt: null, pendingErasureAt: null });
  }
  await updateSettings(transaction, { syncEnabled: true, syncTarget: target });
}

export function disableSync(transaction: Transaction): Promise<void> {
  return updateSettings(transaction, { syncEnabled: false });
}

export async function saveLastSyncTime(database: Database, now: number): Promise<void> {
  const { lastSyncAt } = await getSettings(database);
  if (lastSyncAt !== null && Math.abs(now - lastSyncAt) < LAST_SYNC_RESOLUTION_MS) return;
  await database.runTransaction(
    (transaction) => updateSettings(transaction, { lastSyncAt: now }),
    'sync',
  );
}
