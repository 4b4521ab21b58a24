import type { Database } from '../../database/database';
import type { Entitlement } from '../../domain/account/entitlement';
import { saveChangedSettings } from '../data/saveChangedSettings';

export function saveStoreEntitlement(
  database: Database,
  { isActive, expiresAt }: Entitlement,
): Promise<void> {
  return saveChangedSettings(database, (settings) => ({
    entitlementActive: isActive,
    // A former subscriber who signs out of the store stays lapsed, and can still read AI results.
    entitlementExpiresAt: expiresAt ?? settings.entitlementExpiresAt,
  }));
}
