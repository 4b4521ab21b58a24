import { act, screen } from '@testing-library/react-native';

import { createSyncSubscriberWithMistake } from '../builders/subscriber';
import { readAllText } from '../builders/syncDevices';
import { completeSignIn, findPaywall } from '../helpers/account';
import { advanceTimers, pressButton, selectChoice, suspendApp } from '../helpers/app';
import { findSyncSwitch, launchIdleAtSettings, openSyncScreen, toggleSync } from '../helpers/sync';

async function launchWithMistake(options = {}) {
  const device = await createSyncSubscriberWithMistake(options);
  await launchIdleAtSettings(device);
  return device;
}

async function launchAndChangeICloudAccount() {
  const { services } = await launchWithMistake();
  await act(async () => services.iCloud.setAccount('icloud-2'));
  await screen.findByText('Your account has changed');
  await openSyncScreen();
  return services.iCloud.store;
}

test.each([
  ['switch', toggleSync],
  ['row', openSyncScreen],
])('the %s opens the Paywall for a free user', async (_control, pressControl) => {
  await launchWithMistake({ destination: null, subscription: 'free' });

  await pressControl();

  expect(await findPaywall()).toBeOnTheScreen();
});

test('turning sync on uploads the notebook to iCloud', async () => {
  const { cloudStore } = await launchWithMistake({ destination: null });

  await toggleSync();

  await screen.findByText('iCloud · synced just now');
  expect(readAllText(cloudStore)).toContain('Solve for x');
});

test('without iCloud, turning sync on signs in and uploads to the server', async () => {
  const { serverFiles } = await launchWithMistake({
    destination: null,
    iCloud: null,
    isSignedIn: false,
  });

  await toggleSync();
  await completeSignIn();

  await screen.findByText('Errata account · synced just now');
  expect(readAllText({ files: serverFiles })).toContain('Solve for x');
});

test('a destination selected while sync is off is the only one that receives the notebook', async () => {
  const { cloudStore, serverFiles } = await launchWithMistake({ destination: null });
  await openSyncScreen();

  await selectChoice(/Errata account/);
  await pressButton('Turn on sync');

  await screen.findByText('Up to date');
  expect(readAllText({ files: serverFiles })).toContain('Solve for x');
  expect(cloudStore.calls).toEqual([]);
});

test('turning sync off stops the runs', async () => {
  const device = await launchWithMistake();
  await toggleSync();
  await findSyncSwitch(false);
  device.cloudStore.calls.length = 0;

  await suspendApp(device, { minutes: 1 });
  await advanceTimers(5000);

  expect(device.cloudStore.calls).toEqual([]);
});

test('signing out of iCloud shows how to sign in', async () => {
  const { services } = await launchWithMistake();

  await act(async () => services.iCloud.setAccount(null));

  expect(await screen.findByText('Sign in to iCloud in system settings')).toBeOnTheScreen();
});

test('signing out of iCloud turns sync off', async () => {
  const { services } = await launchWithMistake();

  await act(async () => services.iCloud.setAccount(null));

  expect(await findSyncSwitch(false)).toBeOnTheScreen();
});

test('sync stays off when it is turned on while signed out of iCloud', async () => {
  const { services } = await launchWithMistake({ destination: null });
  services.iCloud.setAccount(null);

  await toggleSync();

  expect(await screen.findByText('Sign in to iCloud in system settings')).toBeOnTheScreen();
  expect(await findSyncSwitch(false)).toBeOnTheScreen();
});

test('a different iCloud account gets no call when the confirmation is canceled', async () => {
  const newStore = await launchAndChangeICloudAccount();

  await pressButton('Use this account');
  await pressButton('Cancel');
  await advanceTimers(5000);

  expect(newStore.calls).toEqual([]);
});

test('a different iCloud account receives the notebook once confirmed', async () => {
  const newStore = await launchAndChangeICloudAccount();

  await pressButton('Use this account');
  await pressButton('Copy and sync');
  await advanceTimers(5000);

  expect(readAllText(newStore)).toContain('Solve for x');
});

test('a different Errata account receives nothing before it is confirmed', async () => {
  const { server, serverFiles } = await launchWithMistake({
    destination: 'server',
    isSignedIn: false,
  });
  server.account.id = 'account-2';
  await openSyncScreen();

  await pressButton('Sign in');
  await completeSignIn();

  await screen.findByText('Your account has changed');
  expect(serverFiles.size).toBe(0);
});

test('changing the destination asks first and names the account', async () => {
  const { serverFiles } = await launchWithMistake();
  await openSyncScreen();

  await selectChoice(/Errata account/);

  expect(await screen.findByText(/copied to learner@example.com/)).toBeOnTheScreen();
  expect(serverFiles.size).toBe(0);
});
