import type { Account } from './account/account';
import type { SyncTarget } from './account/syncTarget';
import type { RecognitionScript } from './capture/recognitionScripts';

/** Settings belong to one device and are never synced. Instants are epoch milliseconds. */
export type Settings = {
  lockEnabled: boolean;
  lockGraceSec: number;
  /** Local time as `HH:mm`, or null when the reminder is off. */
  reminderTime: string | null;
  /** Android reports "never asked" as denied, so the app records that it has asked. */
  hasRequestedNotifications: boolean;
  /** Null follows the device language. */
  recognitionScript: RecognitionScript | null;
  /** The store's half of the entitlement; `getEntitlement` adds that of the account. */
  entitlementActive: boolean;
  entitlementExpiresAt: number | null;
  /** The signed-in account as the server last reported it, or null while signed out. */
  account: Account | null;
  syncEnabled: boolean;
  /** It stays when sync is turned off, so that a change of account is noticed. */
  syncTarget: SyncTarget | null;
  lastSyncAt: number | null;
  /** When the user deleted all data, for as long as the synced copies remain to be erased. */
  pendingErasureAt: number | null;
};

export const DEFAULT_SETTINGS: Settings = {
  lockEnabled: false,
  lockGraceSec: 60,
  reminderTime: null,
  hasRequestedNotifications: false,
  recognitionScript: null,
  entitlementActive: false,
  entitlementExpiresAt: null,
  account: null,
  syncEnabled: false,
  syncTarget: null,
  lastSyncAt: null,
  pendingErasureAt: null,
};
