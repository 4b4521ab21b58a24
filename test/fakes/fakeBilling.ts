import { createEmitter } from '../../src/lib/createEmitter';
import { NO_ENTITLEMENT, type StoreEntitlement } from '../../src/services/billing/billing';

/** The fake server reads `signedTransaction` as the entitlement that it grants. */
function buildStoreEntitlement(isActive: boolean, localExpiryTime: string): StoreEntitlement {
  const expiresAt = new Date(localExpiryTime);
  return {
    isActive,
    expiresAt: expiresAt.getTime(),
    signedTransaction: JSON.stringify({ isActive, expiresAt, productId: 'errata.plus.yearly' }),
  };
}

export const STORE_ENTITLEMENTS = {
  free: NO_ENTITLEMENT,
  active: buildStoreEntitlement(true, '2027-03-09T10:00'),
  lapsed: buildStoreEntitlement(false, '2026-03-01T10:00'),
};

export function createFakeBilling() {
  const { emit, subscribe } = createEmitter();
  let entitlement = STORE_ENTITLEMENTS.free;

  return {
    hasStore: true,
    getOffers: jest.fn(async () => ({
      monthly: { price: 5, displayPrice: '€5.00', displayPricePerMonth: '€5.00' },
      yearly: { price: 36, displayPrice: '€36.00', displayPricePerMonth: '€3.00' },
    })),
    getStatus: jest.fn(async () => entitlement),
    purchase: jest.fn(async () => (entitlement = STORE_ENTITLEMENTS.active)),
    restore: jest.fn(async () => entitlement),
    subscribe,
    /** Changes the status without an event, as an expiry does. */
    setEntitlement(nextEntitlement: StoreEntitlement) {
      entitlement = nextEntitlement;
    },
    emitUpdate: emit,
  };
}
