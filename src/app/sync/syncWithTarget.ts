import type { Database } from '../../database/database';
import { getSettings } from '../../database/settings';
import type { SyncDestination, SyncTarget } from '../../domain/account/syncTarget';
import { type CloudStore, CloudStoreError } from '../../services/cloudStore/cloudStore';
import type { Services } from '../../services/services';
import { finishPendingErasure, runSync, type SyncResult } from '../../sync/runSync';
import type { SyncOptions } from '../../sync/syncContext';
import { AccountChangedError } from './syncFailure';

type SyncDependencies = Services & { database: Database; serverStore: CloudStore };

/** Resolves to null when the device is signed out of `destination`. */
export async function getAccountId(
  { database, iCloud }: Pick<SyncDependencies, 'database' | 'iCloud'>,
  destination: SyncDestination,
): Promise<string | null> {
  if (destination === 'iCloud') return (await iCloud?.getAccountId()) ?? null;
  return (await getSettings(database)).account?.id ?? null;
}

export async function syncWithTarget(
  dependencies: SyncDependencies,
  target: SyncTarget,
  options: SyncOptions,
): Promise<SyncResult> {
  const cloudStore = await openStore(dependencies, target);
  const result = await runSync({ ...dependencies, cloudStore }, options);
  // iCloud accepts every write, and reports a full account only when it uploads.
  if (target.destination === 'iCloud' && (await dependencies.iCloud?.hasQuotaError())) {
    throw new CloudStoreError('storageFull');
  }
  return result;
}

export async function eraseFromTarget(
  dependencies: SyncDependencies,
  target: SyncTarget,
  options: SyncOptions,
): Promise<void> {
  const cloudStore = await openStore(dependencies, target);
  await finishPendingErasure({ ...dependencies, cloudStore }, options);
}

/** Rejects unless the device is online and signed in to the account of `target`. */
async function openStore(dependencies: SyncDependencies, target: SyncTarget): Promise<CloudStore> {
  const { connectivity, iCloud, serverStore } = dependencies;
  const store = target.destination === 'iCloud' ? iCloud?.store : serverStore;
  const accountId = await getAccountId(dependencies, target.destination);

  if (!store || accountId === null) throw new CloudStoreError('signedOut');
  if (accountId !== target.accountId) throw new AccountChangedError(target.destination);
  if (!(await connectivity.isOnline())) throw new CloudStoreError('offline');
  return store;
}
