import { deleteAccount } from '../../../api/account';
import { clearSession, createSessionClient } from '../../../app/account/session';
import type { Database, Transaction } from '../../../database/database';
import { getSettings, updateSettings } from '../../../database/settings';
import type { Account } from '../../../domain/account/account';
import { isSameTarget } from '../../../domain/account/syncTarget';
import type { Services } from '../../../services/services';

/** Deletes the signed-in account on the server, and ends its session. The notebook is unchanged. */
export async function deleteCurrentAccount(services: Services, database: Database): Promise<void> {
  const { account } = await getSettings(database);
  await deleteAccount(createSessionClient(services, database));
  if (account) await database.runTransaction((transaction) => detachAccount(transaction, account));
  await clearSession(services, database);
}

async function detachAccount(
  transaction: Transaction,
  { id, entitlement }: Account,
): Promise<void> {
  const { syncTarget, entitlementExpiresAt } = await getSettings(transaction);

  // The account's files no longer exist, so there is nothing to sync with or to erase.
  if (syncTarget && isSameTarget(syncTarget, { destination: 'server', accountId: id })) {
    await updateSettings(transaction, {
      syncEnabled: false,
      syncTarget: null,
      lastSyncAt: null,
      pendingErasureAt: null,
    });
  }
  // A device that was entitled only through the account becomes lapsed, so AI results stay readable.
  if (entitlementExpiresAt === null && entitlement.expiresAt !== null) {
    await updateSettings(transaction, {
      entitlementExpiresAt: Math.min(entitlement.expiresAt, transaction.now),
    });
  }
}
