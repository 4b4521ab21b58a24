import { createEmitter } from '../../src/lib/createEmitter';
import type { ICloudEvent } from '../../src/services/iCloud/iCloud';
import { createFakeCloudStore } from './fakeCloudStore';

export const ICLOUD_ACCOUNT_ID = 'icloud-1';

/** Devices that share `store` are on the same iCloud account. */
export function createFakeICloud(store = createFakeCloudStore()) {
  const { emit, subscribe } = createEmitter<ICloudEvent>();
  let currentAccountId: string | null = ICLOUD_ACCOUNT_ID;

  return {
    store,
    getAccountId: async () => currentAccountId,
    hasQuotaError: jest.fn(async () => false),
    subscribe,
    emitEvent: emit,
    /** A null `accountId` signs the device out. */
    setAccount(accountId: string | null, accountStore = createFakeCloudStore()) {
      currentAccountId = accountId;
      this.store = accountStore;
      emit('accountChange');
    },
  };
}
