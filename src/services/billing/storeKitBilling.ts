import type { StoreKitModule } from '../../../modules/store-kit';
import {
  type Billing,
  NO_ENTITLEMENT,
  PRODUCT_IDS,
  PurchaseError,
  type StoreEntitlement,
} from './billing';

/** `storeKit` is null on Android. */
export function createStoreKitBilling(storeKit: StoreKitModule | null): Billing {
  function requireStoreKit(): StoreKitModule {
    if (!storeKit) throw new Error('StoreKit is not available on this platform');
    return storeKit;
  }

  async function getStatus(): Promise<StoreEntitlement> {
    return (await storeKit?.getEntitlement(Object.values(PRODUCT_IDS))) ?? NO_ENTITLEMENT;
  }

  return {
    hasStore: storeKit !== null,
    getStatus,
    async getOffers() {
      const [monthly, yearly] = await Promise.all([
        requireStoreKit().getProduct(PRODUCT_IDS.monthly),
        requireStoreKit().getProduct(PRODUCT_IDS.yearly),
      ]);
      return { monthly, yearly };
    },
    async purchase(plan) {
      const result = await requireStoreKit().purchase(PRODUCT_IDS[plan]);
      if (result !== 'purchased') throw new PurchaseError(result);

      const entitlement = await getStatus();
      // StoreKit can answer a purchase with an unfinished transaction that has already expired.
      if (!entitlement.isActive) throw new PurchaseError('failed');
      return entitlement;
    },
    async restore() {
      await requireStoreKit().syncTransactions();
      return getStatus();
    },
    subscribe(listener) {
      const subscription = storeKit?.addListener('onTransactionUpdate', listener);
      return () => subscription?.remove();
    },
  };
}
