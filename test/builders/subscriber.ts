import { startSession } from '../../src/app/account/session';
import { saveStoreEntitlement } from '../../src/app/subscription/saveStoreEntitlement';
import { enableSync } from '../../src/app/sync/syncSettings';
import type { SubscriptionState } from '../../src/domain/account/entitlement';
import type { SyncDestination } from '../../src/domain/account/syncTarget';
import { STORE_ENTITLEMENTS } from '../fakes/fakeBilling';
import { createFakeCloudStore, type FakeCloudStore } from '../fakes/fakeCloudStore';
import { createFakeICloud, ICLOUD_ACCOUNT_ID } from '../fakes/fakeICloud';
import { createFakeNetwork } from '../fakes/fakeNetwork';
import { createFakeServer, type FakeServer } from '../fakes/fakeServer';
import { addSyncRoutes } from '../fakes/fakeSyncRoutes';
import { createTestDevice } from './device';
import { insertMistake } from './mistakes';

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

type SyncSubscriberOptions = Parameters<typeof createSubscriberDevice>[0] & {
  /** Null leaves sync off. */
  destination?: SyncDestination | null;
  /** The store of the device's iCloud account. */
  cloudStore?: FakeCloudStore;
};

/** Creates a subscriber's device for `launchApp`. By default it syncs through iCloud. */
export async function createSyncSubscriber({
  destination = 'iCloud',
  cloudStore = createFakeCloudStore(),
  ...options
}: SyncSubscriberOptions = {}) {
  const device = await createSubscriberDevice({ iCloud: createFakeICloud(cloudStore), ...options });
  if (destination) {
    const accountId = destination === 'iCloud' ? ICLOUD_ACCOUNT_ID : device.server.account.id;
    await device.database.runTransaction((transaction) =>
      enableSync(transaction, { destination, accountId }),
    );
  }
  return { ...device, cloudStore, serverFiles: addSyncRoutes(device.server) };
}

export async function createSyncSubscriberWithMistake(options?: SyncSubscriberOptions) {
  const device = await createSyncSubscriber(options);
  await insertMistake(device.database, { problemText: 'Solve for x' });
  return device;
}
