import type { RecognitionScript } from './recognitionScripts';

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
  entitlementActive: boolean;
  entitlementExpiresAt: number | null;
  /** False until the first sign-in. The iOS keychain can hold a token from an earlier install. */
  hasSignedIn: boolean;
  hasAiConsent: boolean;
  syncEnabled: boolean;
  lastSyncAt: number | null;
};

export const DEFAULT_SETTINGS: Settings = {
  lockEnabled: false,
  lockGraceSec: 60,
  reminderTime: null,
  hasRequestedNotifications: false,
  recognitionScript: null,
  entitlementActive: false,
  entitlementExpiresAt: null,
  hasSignedIn: false,
  hasAiConsent: false,
  syncEnabled: false,
  lastSyncAt: null,
};
