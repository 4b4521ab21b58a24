import type { Entitlement } from '../../domain/account/entitlement';

export const PRODUCT_IDS = { monthly: 'errata.plus.monthly', yearly: 'errata.plus.yearly' };
export type Plan = keyof typeof PRODUCT_IDS;

export const SUBSCRIPTION_MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';

/** The store formats prices in the currency and locale of the user's storefront. */
export type Offer = { price: number; displayPrice: string; displayPricePerMonth: string };

export type StoreEntitlement = Entitlement & {
  /** The latest transaction in the form that the server verifies, or null without one. */
  signedTransaction: string | null;
};

export const NO_ENTITLEMENT: StoreEntitlement = {
  isActive: false,
  expiresAt: null,
  signedTransaction: null,
};

/** A `pending` purchase awaits approval, and its result arrives through `subscribe`. */
export type PurchaseFailure = 'canceled' | 'pending' | 'failed';

export class PurchaseError extends Error {
  override name = 'PurchaseError';

  constructor(readonly reason: PurchaseFailure) {
    super(`The purchase did not complete: ${reason}`);
  }
}

export interface Billing {
  /** False on Android, where only the account can carry an entitlement. */
  readonly hasStore: boolean;
  getOffers(): Promise<Record<Plan, Offer>>;
  /** Works offline. */
  getStatus(): Promise<StoreEntitlement>;
  /** Resolves to an active entitlement, or rejects with `PurchaseError` or the store's error. */
  purchase(plan: Plan): Promise<StoreEntitlement>;
  /** Can ask for the store password, so call it only at the user's request. */
  restore(): Promise<StoreEntitlement>;
  /** Calls `listener` after a renewal, approval or refund. Returns a function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}
