import { useStore } from 'zustand';

import type { SyncDestination } from '../../domain/account/syncTarget';
import { useServices } from '../core/servicesContext';
import { useSettings } from '../data/useSettings';
import { useSubscriptionState } from '../subscription/useSubscriptionState';
import type { RunStatus } from './syncController';
import { useSyncController } from './syncControllerContext';
import type { SyncFailure } from './syncFailure';

export type SyncState = 'off' | 'lapsed' | 'syncing' | 'synced' | SyncFailure;

export type SyncStatus = RunStatus & {
  state: SyncState;
  isEnabled: boolean;
  /** The last one used, or the platform's default. */
  destination: SyncDestination;
};

export function useSyncStatus(): SyncStatus {
  const { iCloud } = useServices();
  const { syncEnabled, syncTarget, lastSyncAt, account } = useSettings();
  const isSubscribed = useSubscriptionState() === 'active';
  const runStatus = useStore(useSyncController().statusStore);

  function getState({ failure, progress }: RunStatus): SyncState {
    if (!syncEnabled) return failure === 'iCloudSignedOut' ? failure : 'off';
    // The entitlement can come from the account, so a signed-out device can appear to be lapsed.
    if (syncTarget?.destination === 'server' && !account) return 'serverSignedOut';
    if (!isSubscribed) return 'lapsed';
    // A run with nothing to transfer reports no progress, so the state does not flicker.
    if (progress) return 'syncing';
    return failure ?? (lastSyncAt === null ? 'syncing' : 'synced');
  }

  return {
    ...runStatus,
    state: getState(runStatus),
    isEnabled: syncEnabled,
    destination: syncTarget?.destination ?? (iCloud ? 'iCloud' : 'server'),
  };
}
