import { startSession } from '../../src/app/account/session';
import { saveStoreEntitlement } from '../../src/app/subscription/saveStoreEntitlement';
import type { SubscriptionState } from '../../src/domain/entitlement';
import { STORE_ENTITLEMENTS } from '../fakes/fakeBilling';
import { createFakeNetwork } from '../fakes/fakeNetwork';
import { createFakeServer, type FakeServer } from '../fakes/fakeServer';
import { createTestDevice } from './device';

type SubscriberOptions = Parameters<typeof createTestDevice>[0] & {
  subscription?: SubscriptionState;
  isSignedIn?: boolean;
  /** Devices that share a server share its account. */
  server?: FakeServer;
};

/** Creates a device with its fake server. By default it is subscribed and signed in. */
export async function createSubscriberDevice({
  subscription = 'active',
  isSignedIn = true,
  server = createFakeServer(),
  ...options
}: SubscriberOptions = {}) {
  const device = await createTestDevice({ ...createFakeNetwork(server), ...options });
  device.services.billing.setEntitlement(STORE_ENTITLEMENTS[subscription]);
  await saveStoreEntitlement(device.database, STORE_ENTITLEMENTS[subscription]);

  if (isSignedIn) {
    if (subscription !== 'free') setAccountSubscription(server, subscription);
    await startSession(device.services, device.database, server.issueToken());
  }
  return { ...device, server };
}

/** Sets the account's entitlement, as another device or the App Store would. */
export function setAccountSubscription(server: FakeServer, subscription: 'active' | 'lapsed') {
  server.account.entitlement = JSON.parse(STORE_ENTITLEMENTS[subscription].signedTransaction);
}
