import { add } from 'date-fns/add';
import { randomUUID } from 'expo-crypto';

import { createEmitter } from '../../src/lib/createEmitter';
import {
  type Billing,
  NO_ENTITLEMENT,
  type Plan,
  PRODUCT_IDS,
  type StoreEntitlement,
} from '../../src/services/billing/billing';
import type { Clock } from '../../src/services/clock/clock';
import type { DevSection, DevStorage } from '../devEnvironment';

type FakeTransaction = {
  originalTransactionId: string;
  productId: string;
  expiresDate: number;
  signedDate: number;
};

const TRANSACTION_KEY = 'storeTransaction';
const PLAN_DURATIONS = { monthly: { months: 1 }, yearly: { years: 1 } };

type FakeSubscription = Pick<Billing, 'subscribe'> & {
  getEntitlement(): StoreEntitlement;
  startPlan(plan: Plan): void;
  section: DevSection;
};

/** Holds the fake store's latest transaction across reloads. */
export function createFakeSubscription(storage: DevStorage, clock: Clock): FakeSubscription {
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
