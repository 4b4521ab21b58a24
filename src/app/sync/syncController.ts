import { createStore, type StoreApi } from 'zustand';

import { createServerStore } from '../../api/serverStore';
import type { Database } from '../../database/database';
import { getSettings } from '../../database/settings';
import { getSubscriptionState } from '../../domain/account/entitlement';
import type { SyncTarget } from '../../domain/account/syncTarget';
import { UNDO_PERIOD_MS } from '../../domain/mistake';
import { createRunQueue, type RunQueue } from '../../lib/runQueue';
import type { Services } from '../../services/services';
import type { SyncResult } from '../../sync/runSync';
import type { SyncOptions, SyncProgress } from '../../sync/syncContext';
import { createSessionClient } from '../account/session';
import { showToast } from '../toasts/toastStore';
import { ICLOUD_SIGNED_OUT_MESSAGE, type SyncFailure, toSyncFailure } from './syncFailure';
import { disableSync, saveLastSyncTime } from './syncSettings';
import { eraseFromTarget, syncWithTarget } from './syncWithTarget';

const RETRY_DELAY_MS = 60_000;

/** `failure` and `skippedCount` describe the last run that ended. */
export type RunStatus = {
  progress: SyncProgress | null;
  failure: SyncFailure | null;
  skippedCount: number;
};

export type SyncController = RunQueue & { statusStore: StoreApi<RunStatus>; resetStatus(): void };

const INITIAL_STATUS: RunStatus = { progress: null, failure: null, skippedCount: 0 };

export function createSyncController(services: Services, database: Database): SyncController {
  const { clock, crashReporter, multipartForms } = services;
  const serverStore = createServerStore(createSessionClient(services, database), multipartForms);
  const dependencies = { ...services, database, serverStore };
  const statusStore = createStore(() => INITIAL_STATUS);
  const queue = createRunQueue((signal) => executeRun(signal).catch(crashReporter.reportError));

  async function executeRun(signal: AbortSignal): Promise<void> {
    const settings = await getSettings(database);
    const target = settings.syncTarget;
    const canSync =
      settings.syncEnabled && getSubscriptionState(settings, clock.now()) === 'active';
    // An erasure is finished even with sync off or the subscription lapsed.
    if (!target || (!canSync && settings.pendingErasureAt === null)) return;

    const options: SyncOptions = {
      signal,
      onProgress: (progress) => statusStore.setState({ progress }),
    };
    try {
      if (canSync) await handleResult(await syncWithTarget(dependencies, target, options));
      else await eraseFromTarget(dependencies, target, options);
      statusStore.setState({ failure: null });
    } catch (error) {
      if (!signal.aborted) await handleError(error as Error, target);
    } finally {
      statusStore.setState({ progress: null });
    }
  }

  async function handleResult({ skippedCount, hasDeferredDeletion }: SyncResult): Promise<void> {
    statusStore.setState({ skippedCount });
    if (hasDeferredDeletion) queue.scheduleRetry(UNDO_PERIOD_MS);
    await saveLastSyncTime(database, clock.now());
  }

  async function handleError(error: Error, { destination }: SyncTarget): Promise<void> {
    const failure = toSyncFailure(error, destination);
    statusStore.setState({ failure });
    if (failure === 'unexpected') crashReporter.reportError(error);
    if (failure === 'offline' || failure === 'unavailable') queue.scheduleRetry(RETRY_DELAY_MS);
    if (failure === 'iCloudSignedOut' && (await getSettings(database)).syncEnabled) {
      await database.runTransaction(disableSync, 'sync');
      showToast({ message: `Sync is off. ${ICLOUD_SIGNED_OUT_MESSAGE}.` });
    }
  }

  return {
    ...queue,
    statusStore,
    resetStatus: () => statusStore.setState(INITIAL_STATUS),
    cancelRuns() {
      queue.cancelRuns();
      serverStore.abortRequests();
    },
  };
}
