import type { SyncDestination } from '../../domain/account/syncTarget';
import { CloudStoreError, type CloudStoreErrorCode } from '../../services/cloudStore/cloudStore';
import { UnsupportedFormatError } from '../../sync/syncErrors';

export const ICLOUD_SIGNED_OUT_MESSAGE = 'Sign in to iCloud in system settings';

export type SyncFailure =
  | Exclude<CloudStoreErrorCode, 'signedOut'>
  | 'iCloudSignedOut'
  | 'serverSignedOut'
  | 'accountChanged'
  | 'updateRequired'
  | 'unexpected';

export class AccountChangedError extends Error {
  override name = 'AccountChangedError';

  constructor(destination: SyncDestination) {
    super(`The account of destination ${destination} differs from syncTarget.accountId`);
  }
}

export function toSyncFailure(error: Error, destination: SyncDestination): SyncFailure {
  if (error instanceof AccountChangedError) return 'accountChanged';
  if (error instanceof UnsupportedFormatError) return 'updateRequired';
  if (!(error instanceof CloudStoreError)) return 'unexpected';
  if (error.code !== 'signedOut') return error.code;
  return destination === 'iCloud' ? 'iCloudSignedOut' : 'serverSignedOut';
}
