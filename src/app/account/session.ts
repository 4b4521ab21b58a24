import type { AxiosInstance } from 'axios';

import { deleteSession, getAccount, updateSubscription } from '../../api/account';
import { createApiClient } from '../../api/apiClient';
import { hasStatus } from '../../api/ApiError';
import type { Schemas } from '../../api/schemas';
import type { Database } from '../../database/database';
import { updateSettings } from '../../database/settings';
import type { Account } from '../../domain/account/account';
import type { StoreEntitlement } from '../../services/billing/billing';
import type { Services } from '../../services/services';
import { saveStoreEntitlement } from '../subscription/saveStoreEntitlement';

const TOKEN_KEY = 'sessionToken';

type SessionServices = Pick<Services, 'apiTransport' | 'billing' | 'secureStore'>;

/** A stored token does not imply a session: the iOS keychain can hold one from an earlier install. */
export function readSessionToken({ secureStore }: SessionServices): Promise<string | null> {
  return secureStore.getItem(TOKEN_KEY);
}

/** Creates a client for the signed-in account. A 401 ends the session. */
export function createSessionClient(services: SessionServices, database: Database): AxiosInstance {
  const client: AxiosInstance = createApiClient(services.apiTransport, {
    readToken: () => readSessionToken(services),
    onUnauthorized: () => clearSession(services, database),
    async onEntitlementRequired() {
      const entitlement = await services.billing.getStatus();
      // The store emits no event for an expiry, so a 402 can be the first sign of one.
      await saveStoreEntitlement(database, entitlement);
      return sendStoreTransaction(client, entitlement);
    },
  });
  return client;
}

/** Attaches this device's purchase to the account. Resolves to true if that entitles the account. */
export async function sendStoreTransaction(
  client: AxiosInstance,
  { signedTransaction }: StoreEntitlement,
): Promise<boolean> {
  if (signedTransaction === null) return false;
  try {
    return (await updateSubscription(client, { signedTransaction })).isActive;
  } catch (error) {
    if (hasStatus(error, 422)) return false;
    throw error;
  }
}

export async function startSession(
  services: SessionServices,
  database: Database,
  token: string,
): Promise<void> {
  const account = toAccount(await getAccount(createTokenClient(services, token)));
  await services.secureStore.setItem(TOKEN_KEY, token);
  await database.runTransaction((transaction) => updateSettings(transaction, { account }));
}

/** Ends the session on this device without waiting for the server, so that it works offline. */
export async function signOut(services: SessionServices, database: Database): Promise<void> {
  const token = await readSessionToken(services);
  await clearSession(services, database);

  // A token that could not be revoked has no remaining copy, and expires by itself.
  deleteSession(createTokenClient(services, token)).catch(() => undefined);
}

export async function clearSession(
  { secureStore }: SessionServices,
  database: Database,
): Promise<void> {
  await secureStore.removeItem(TOKEN_KEY);
  await database.runTransaction((transaction) => updateSettings(transaction, { account: null }));
}

export function toAccount({ id, email, entitlement }: Schemas['Account']): Account {
  const expiresAt = entitlement.expiresAt === null ? null : Date.parse(entitlement.expiresAt);
  return { id, email, entitlement: { isActive: entitlement.isActive, expiresAt } };
}

/** Creates a client for a token that is not, or no longer, the stored one. */
function createTokenClient({ apiTransport }: SessionServices, token: string | null): AxiosInstance {
  return createApiClient(apiTransport, { readToken: async () => token });
}
