import { add } from 'date-fns/add';
import { randomUUID } from 'expo-crypto';

import { createEmitter } from '../src/lib/createEmitter';
import {
  type Billing,
  NO_ENTITLEMENT,
  type Plan,
  PRODUCT_IDS,
  PurchaseError,
  type PurchaseFailure,
  type StoreEntitlement,
} from '../src/services/billing/billing';
import type { Clock } from '../src/services/clock/clock';
import type { DevAction, DevSection, DevStorage } from './devEnvironment';

type FakeTransaction = {
  originalTransactionId: string;
  productId: string;
  expiresDate: number;
  signedDate: number;
};

type StoreBehavior = 'working' | 'slow' | 'unreachable' | 'absent' | PurchaseFailure;

const TRANSACTION_KEY = 'storeTransaction';
const SLOW_RESPONSE_MS = 5000;
const PLAN_DURATIONS = { monthly: { months: 1 }, yearly: { years: 1 } };
const OFFERS = {
  monthly: { price: 4.99, displayPrice: '$4.99', displayPricePerMonth: '$4.99' },
  yearly: { price: 29.99, displayPrice: '$29.99', displayPricePerMonth: '$2.50' },
};

/** A store that charges nothing. Only the development server accepts its transactions. */
export function createFakeBilling(
  storage: DevStorage,
  clock: Clock,
): { billing: Billing; sections: DevSection[] } {
  const subscription = createFakeSubscription(storage, clock);
  let behavior: StoreBehavior = 'working';

  function requireReachableStore(): void {
    if (behavior === 'unreachable') throw new Error('The fake store is set to unreachable');
  }

  function createBehaviorAction(label: string, nextBehavior: StoreBehavior): DevAction {
    return { label, run: () => void (behavior = nextBehavior) };
  }

  const billing: Billing = {
    get hasStore() {
      return behavior !== 'absent';
    },
    async getOffers() {
      requireReachableStore();
      if (behavior === 'slow')
        await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
      return OFFERS;
    },
    getStatus: async () => (behavior === 'absent' ? NO_ENTITLEMENT : subscription.getEntitlement()),
    async purchase(plan) {
      requireReachableStore();
      if (behavior === 'canceled' || behavior === 'pending' || behavior === 'failed') {
        throw new PurchaseError(behavior);
      }
      subscription.startPlan(plan);
      return subscription.getEntitlement();
    },
    async restore() {
      requireReachableStore();
      return subscription.getEntitlement();
    },
    subscribe: subscription.subscribe,
  };

  const storeSection: DevSection = {
    title: 'Store',
    getStatus: () => behavior,
    actions: [
      createBehaviorAction('Grant purchases', 'working'),
      createBehaviorAction('Cancel purchases', 'canceled'),
      createBehaviorAction('Fail purchases', 'failed'),
      createBehaviorAction('Defer purchases', 'pending'),
      createBehaviorAction('Slow prices', 'slow'),
      createBehaviorAction('Store unreachable', 'unreachable'),
      { ...createBehaviorAction('No store (Android)', 'absent'), restartsApp: true },
    ],
  };
  return { billing, sections: [subscription.section, storeSection] };
}

type FakeSubscription = Pick<Billing, 'subscribe'> & {
  getEntitlement(): StoreEntitlement;
  startPlan(plan: Plan): void;
  section: DevSection;
};

function createFakeSubscription(storage: DevStorage, clock: Clock): FakeSubscription {
  const updates = createEmitter();
  let transaction: FakeTransaction | null = JSON.parse(storage.getItem(TRANSACTION_KEY) ?? 'null');

  function saveTransaction(plan: Plan, expiresDate: number): void {
    transaction = {
      originalTransactionId: transaction?.originalTransactionId ?? randomUUID(),
      productId: PRODUCT_IDS[plan],
      expiresDate,
      // The server ignores an older `signedDate`, and the adjustable clock can move backward.
      signedDate: Date.now(),
    };
    storage.setItem(TRANSACTION_KEY, JSON.stringify(transaction));
    updates.emit();
  }

  function startPlan(plan: Plan): void {
    saveTransaction(plan, add(clock.now(), PLAN_DURATIONS[plan]).getTime());
  }

  return {
    subscribe: updates.subscribe,
    startPlan,
    getEntitlement: () => (transaction ? toEntitlement(transaction, clock.now()) : NO_ENTITLEMENT),
    section: {
      title: 'Subscription',
      actions: [
        { label: 'Subscribe', run: () => startPlan('yearly') },
        { label: 'Expire subscription', run: () => saveTransaction('yearly', Date.now()) },
      ],
    },
  };
}

function toEntitlement(transaction: FakeTransaction, now: number): StoreEntitlement {
  const base64Url = btoa(JSON.stringify(transaction))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
  return {
    isActive: transaction.expiresDate > now,
    expiresAt: transaction.expiresDate,
    signedTransaction: `dev.${base64Url}`,
  };
}
