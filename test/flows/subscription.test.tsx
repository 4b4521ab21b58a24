import { act, screen, waitFor } from '@testing-library/react-native';

import { getSettings } from '../../src/database/settings';
import { PurchaseError } from '../../src/services/billing/billing';
import { createSubscriberDevice, setAccountSubscription } from '../builders/subscriber';
import { STORE_ENTITLEMENTS } from '../fakes/fakeBilling';
import { completeSignIn } from '../helpers/account';
import {
  launchApp,
  openTab,
  pressButton,
  selectChoice,
  setOnline,
  suspendApp,
} from '../helpers/app';

const findActiveStatus = () => screen.findByText('Active until Mar 9, 2027');

let device;
let billing;

async function createDevice(options) {
  device = await createSubscriberDevice(options);
  billing = device.services.billing;
}

async function launchAtSettings() {
  await launchApp(device);
  await openTab('Settings');
}

async function launchAtPaywall() {
  await launchAtSettings();
  await pressButton(/^Errata Plus/);
}

describe('buying', () => {
  beforeEach(() => createDevice({ subscription: 'free' }));

  test('purchases the selected plan at the store’s price', async () => {
    await launchAtPaywall();
    await selectChoice(/Monthly/);

    await pressButton('Buy monthly · €5.00');

    await screen.findByText('Welcome to Errata Plus');
    expect(billing.purchase.mock.calls).toEqual([['monthly']]);
  });

  test('shows the saving of the yearly plan', async () => {
    await launchAtPaywall();

    expect(await screen.findByText('Save 40%')).toBeOnTheScreen();
  });

  test('sends the transaction to the server', async () => {
    await launchAtPaywall();

    await pressButton(/Buy yearly/);

    await waitFor(() => expect(device.server.account.entitlement.isActive).toBe(true));
  });

  test.each([
    [new PurchaseError('canceled'), 'Purchase canceled. You weren’t charged.'],
    [new PurchaseError('pending'), 'Waiting for approval. Plus unlocks right after.'],
    [new Error('Payment declined'), 'The purchase didn’t go through. Try again.'],
  ])('explains %s and grants nothing', async (error, expectedMessage) => {
    billing.purchase.mockRejectedValueOnce(error);
    await launchAtPaywall();

    await pressButton(/Buy yearly/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect((await getSettings(device.database)).entitlementActive).toBe(false);
  });

  test('unlocks when a pending purchase is approved', async () => {
    billing.purchase.mockRejectedValueOnce(new PurchaseError('pending'));
    await launchAtPaywall();
    await pressButton(/Buy yearly/);

    billing.setEntitlement(STORE_ENTITLEMENTS.active);
    await act(async () => billing.emitUpdate());

    expect(await screen.findByText('You’re subscribed')).toBeOnTheScreen();
  });

  test('waits for the prices', async () => {
    billing.getOffers.mockReturnValue(new Promise(() => undefined));

    await launchAtPaywall();

    expect(await screen.findByRole('button', { name: 'Loading prices' })).toBeBusy();
  });

  test('loads the prices again after the store was unavailable', async () => {
    billing.getOffers.mockRejectedValueOnce(new Error('No connection'));
    await launchAtPaywall();

    await pressButton('Try again');

    expect(await screen.findByText('Buy yearly · €36.00')).toBeOnTheScreen();
  });

  test.each([
    ['Terms', 'Payment and renewal'],
    ['Privacy', 'AI requests'],
  ])('links to %s', async (linkName, expectedHeading) => {
    await launchAtPaywall();

    await pressButton(linkName);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  beforeEach(async () => {
    await createDevice({ subscription: 'free', isSignedIn: false });
    await launchAtSettings();
  });

  test('activates an earlier purchase', async () => {
    billing.setEntitlement(STORE_ENTITLEMENTS.active);

    await pressButton('Restore');

    expect(await findActiveStatus()).toBeOnTheScreen();
  });

  test('says so when there is no purchase', async () => {
    await pressButton('Restore');

    expect(await screen.findByText('No active subscription to restore')).toBeOnTheScreen();
  });

  test('shows an error when the store fails', async () => {
    billing.restore.mockRejectedValueOnce(new Error('No connection'));

    await pressButton('Restore');

    expect(await screen.findByText('Couldn’t restore purchases. Try again.')).toBeOnTheScreen();
  });
});

describe('a subscription from the store', () => {
  beforeEach(() => createDevice({ subscription: 'active' }));

  test('lapses when it has expired in the background', async () => {
    await launchAtSettings();
    billing.setEntitlement(STORE_ENTITLEMENTS.lapsed);

    await suspendApp(device, { days: 1 });

    expect(await screen.findByText('Ended on Mar 1, 2026')).toBeOnTheScreen();
  });

  test('is managed in the App Store', async () => {
    await launchAtSettings();

    await pressButton('Manage');

    expect(device.services.linking.openUrl).toHaveBeenCalledWith(
      'https://apps.apple.com/account/subscriptions',
    );
  });
});

describe('a device without a store', () => {
  test('is unlocked by signing in to a subscribed account', async () => {
    await createDevice({ subscription: 'free', isSignedIn: false });
    billing.hasStore = false;
    setAccountSubscription(device.server, 'active');
    await launchAtPaywall();
    await pressButton('Sign in');

    await completeSignIn();

    expect(await screen.findByText('You’re subscribed')).toBeOnTheScreen();
  });

  describe('after entitlement:changed', () => {
    beforeEach(async () => {
      await createDevice({ subscription: 'free' });
      billing.hasStore = false;
      await launchAtSettings();
      setAccountSubscription(device.server, 'active');
      await act(async () => device.server.emitEvent('entitlement:changed'));
      await findActiveStatus();
      await setOnline(device, false);
    });

    test('keeps the entitlement at an offline launch', async () => {
      screen.unmount();

      await launchAtSettings();

      expect(await findActiveStatus()).toBeOnTheScreen();
    });

    test('lapses offline once the cached entitlement has expired', async () => {
      await suspendApp(device, { years: 2 });

      expect(await screen.findByText('Ended on Mar 9, 2027')).toBeOnTheScreen();
    });
  });
});
