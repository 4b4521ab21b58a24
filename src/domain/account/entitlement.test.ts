import { getEntitlement, getSubscriptionState } from './entitlement';

const NOW = 1000;

function buildSources(store, accountEntitlement) {
  return {
    entitlementActive: store?.isActive ?? false,
    entitlementExpiresAt: store?.expiresAt ?? null,
    account: accountEntitlement && { entitlement: accountEntitlement },
  };
}

test.each([
  ['no subscription', null, { isActive: false, expiresAt: null }, 'free'],
  ['a store subscription', { isActive: true, expiresAt: 2000 }, null, 'active'],
  ['a store grace period', { isActive: true, expiresAt: 500 }, null, 'active'],
  ['an expired store subscription', { isActive: false, expiresAt: 500 }, null, 'lapsed'],
  ['an account subscription', null, { isActive: true, expiresAt: 2000 }, 'active'],
  [
    'a cached account subscription past its expiry',
    null,
    { isActive: true, expiresAt: 500 },
    'lapsed',
  ],
  ['a refunded account subscription', null, { isActive: false, expiresAt: 2000 }, 'lapsed'],
])('derives the state of %s', (_name, store, accountEntitlement, expected) => {
  expect(getSubscriptionState(buildSources(store, accountEntitlement), NOW)).toBe(expected);
});

test('an active account outlasts an expired store subscription', () => {
  const sources = buildSources(
    { isActive: false, expiresAt: 500 },
    { isActive: true, expiresAt: 2000 },
  );

  expect(getEntitlement(sources, NOW)).toEqual({ isActive: true, expiresAt: 2000 });
});
