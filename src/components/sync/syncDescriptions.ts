import { ICLOUD_SIGNED_OUT_MESSAGE } from '../../app/sync/syncFailure';
import type { SyncState } from '../../app/sync/useSyncStatus';
import type { SyncDestination } from '../../domain/account/syncTarget';

/** `phrase` is the form that the name takes inside a sentence. */
export const DESTINATION_NAMES: Record<SyncDestination, { label: string; phrase: string }> = {
  iCloud: { label: 'iCloud', phrase: 'iCloud' },
  server: { label: 'Errata account', phrase: 'your Errata account' },
};

const STORAGE_FULL_MESSAGES: Record<SyncDestination, string> = {
  iCloud: 'New changes stay on this device until you free up space in iCloud or on the device.',
  server:
    'Your Errata account has no room left, so new changes stay on this device. Deleted mistakes free their space after 30 days.',
};

type SyncDescription = { title: string; message: string };

export function describeSyncState(state: SyncState, destination: SyncDestination): SyncDescription {
  const { phrase } = DESTINATION_NAMES[destination];
  const descriptions: Record<SyncState, SyncDescription> = {
    off: { title: 'Sync is off', message: 'Keep the same notebook on every device.' },
    syncing: { title: 'Syncing…', message: 'You can keep studying while it works.' },
    synced: { title: 'Up to date', message: `Changes sync by themselves through ${phrase}.` },
    lapsed: {
      title: 'Sync is paused',
      message:
        'Errata Plus has ended. Nothing was removed, and sync picks up again when you renew.',
    },
    offline: {
      title: 'No connection',
      message: 'Your changes are safe on this device, and will sync once Errata can connect.',
    },
    unavailable: {
      title: `Couldn’t reach ${phrase}`,
      message: 'Your changes are safe on this device. Errata will try again in a minute.',
    },
    storageFull: { title: 'Storage is full', message: STORAGE_FULL_MESSAGES[destination] },
    updateRequired: {
      title: 'Update Errata to keep syncing',
      message: 'Another of your devices has a newer version. Your changes are safe on this one.',
    },
    iCloudSignedOut: {
      title: ICLOUD_SIGNED_OUT_MESSAGE,
      message: 'Check that iCloud Drive is on for Errata, then turn sync back on.',
    },
    serverSignedOut: {
      title: 'Sign in to keep syncing',
      message: 'You’re signed out of your Errata account. Your changes are safe on this device.',
    },
    accountChanged: {
      title: 'Your account has changed',
      message:
        'This notebook last synced with a different account. Nothing is copied until you say so.',
    },
    entitlementRequired: {
      title: 'Couldn’t confirm Errata Plus',
      message: 'Your account has no active subscription. Restore or renew it to keep syncing.',
    },
    unexpected: {
      title: 'Sync didn’t finish',
      message: 'Your notebook is safe. Check that this device has free storage, then try again.',
    },
  };
  return descriptions[state];
}
