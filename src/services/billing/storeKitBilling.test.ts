import { createStoreKitBilling } from './storeKitBilling';

const ENTITLEMENT = { isActive: true, expiresAt: 2000, signedTransaction: 'jws' };

function buildStoreKit(overrides) {
  return {
    getEntitlement: async () => ENTITLEMENT,
    purchase: jest.fn(async () => 'purchased'),
    syncTransactions: jest.fn(),
    ...overrides,
  };
}

test('returns the localized price of each plan', async () => {
  const prices = { 'errata.plus.monthly': '¥700', 'errata.plus.yearly': '¥4,500' };
  const storeKit = buildStoreKit({ getProduct: async (id) => ({ displayPrice: prices[id] }) });

  expect(await createStoreKitBilling(storeKit).getOffers()).toEqual({
    monthly: { displayPrice: '¥700' },
    yearly: { displayPrice: '¥4,500' },
  });
});

test('purchases the product of the plan', async () => {
  const storeKit = buildStoreKit();

  await createStoreKitBilling(storeKit).purchase('monthly');

  expect(storeKit.purchase).toHaveBeenCalledWith('errata.plus.monthly');
});

test('returns the entitlement after a purchase', async () => {
  const storeKit = buildStoreKit();

  expect(await createStoreKitBilling(storeKit).purchase('monthly')).toEqual(ENTITLEMENT);
});

test.each(['canceled', 'pending'])('rejects a %s purchase with that reason', async (reason) => {
  const billing = createStoreKitBilling(buildStoreKit({ purchase: async () => reason }));

  await expect(billing.purchase('yearly')).rejects.toMatchObject({ reason });
});

test('rejects a purchase whose transaction has already expired', async () => {
  const getEntitlement = async () => ({ ...ENTITLEMENT, isActive: false });
  const billing = createStoreKitBilling(buildStoreKit({ getEntitlement }));

  await expect(billing.purchase('yearly')).rejects.toMatchObject({ reason: 'failed' });
});

test('synchronizes with the App Store on restore', async () => {
  const storeKit = buildStoreKit();

  await createStoreKitBilling(storeKit).restore();

  expect(storeKit.syncTransactions).toHaveBeenCalledTimes(1);
});

test('subscribes to transaction updates', () => {
  const storeKit = buildStoreKit({ addListener: jest.fn() });
  const listener = jest.fn();

  createStoreKitBilling(storeKit).subscribe(listener);

  expect(storeKit.addListener).toHaveBeenCalledWith('onTransactionUpdate', listener);
});

test('has no store without the native module', async () => {
  const billing = createStoreKitBilling(null);

  expect(billing.hasStore).toBe(false);
});

test('has no entitlement without the native module', async () => {
  const billing = createStoreKitBilling(null);

  expect(await billing.getStatus()).toEqual({
    isActive: false,
    expiresAt: null,
    signedTransaction: null,
  });
});
