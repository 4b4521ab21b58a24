import { createEmitter } from '../../src/lib/createEmitter';
import {
  type Billing,
  NO_ENTITLEMENT,
  PurchaseError,
  type PurchaseFailure,
} from '../../src/services/billing/billing';
import type { Clock } from '../../src/services/clock/clock';
import type { DevAction, DevSection, DevStorage } from '../devEnvironment';
import { createFakeSubscription } from './fakeSubscription';

type StoreBehavior = 'working' | 'waiting' | 'unreachable' | 'absent' | PurchaseFailure;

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
  const behaviorChanges = createEmitter();

  function requireReachableStore(): void {
    if (behavior === 'unreachable') throw new Error('The fake store is set to unreachable');
  }

  const billing: Billing = {
    get hasStore() {
      return behavior !== 'absent';
    },
    async getOffers() {
      requireReachableStore();
      if (behavior === 'waiting') await new Promise<void>(behaviorChanges.subscribe);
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
    actions: createBehaviorActions((nextBehavior) => {
      behavior = nextBehavior;
      behaviorChanges.emit();
    }),
  };

  return { billing, sections: [subscription.section, storeSection] };
}

function createBehaviorActions(setBehavior: (behavior: StoreBehavior) => void): DevAction[] {
  function createAction(label: string, behavior: StoreBehavior): DevAction {
    return { label, run: () => setBehavior(behavior) };
  }

  return [
    createAction('Grant purchases', 'working'),
    createAction('Cancel purchases', 'canceled'),
    createAction('Fail purchases', 'failed'),
    createAction('Defer purchases', 'pending'),
    createAction('Prices wait', 'waiting'),
    createAction('Store unreachable', 'unreachable'),
    { ...createAction('No store (Android)', 'absent'), restartsApp: true },
  ];
}
