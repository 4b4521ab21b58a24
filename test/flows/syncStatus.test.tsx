import { act, screen } from '@testing-library/react-native';

import { insertMistake, listTitles } from '../builders/mistakes';
import {
  createSyncSubscriber,
  createSyncSubscriberWithMistake,
  setAccountSubscription,
} from '../builders/subscriber';
import { STORE_ENTITLEMENTS } from '../fakes/fakeBilling';
import { advanceTimers, pressButton, suspendApp } from '../helpers/app';
import { launchIdleAtSettings, openSyncScreen } from '../helpers/sync';

test('the last sync time stays current', async () => {
  const device = await createSyncSubscriber();
  await launchIdleAtSettings(device);

  device.services.clock.advanceTime({ minutes: 2 });
  await advanceTimers(15_000);

  expect(screen.getByText('iCloud · synced 2 minutes ago')).toBeOnTheScreen();
});

test.each([
  ['No connection', ({ services }) => services.connectivity.setOnline(false)],
  ['Couldn’t reach iCloud', ({ cloudStore }) => cloudStore.setFailure('unavailable')],
  ['Storage is full', ({ services }) => services.iCloud.hasQuotaError.mockResolvedValue(true)],
  [
    'Update Errata to keep syncing',
    ({ cloudStore }) => cloudStore.files.set('v2.note.a.1.b.0', new Uint8Array()),
  ],
  [
    'Sync didn’t finish',
    ({ cloudStore }) => jest.spyOn(cloudStore, 'list').mockRejectedValue(new Error('EIO')),
  ],
])('the row shows the error "%s"', async (message, arrangeFailure) => {
  const device = await createSyncSubscriber();
  arrangeFailure(device);

  await launchIdleAtSettings(device);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a revoked session asks for a sign-in', async () => {
  const device = await createSyncSubscriber({ destination: 'server' });
  device.server.revokeSessions();

  await launchIdleAtSettings(device);

  expect(await screen.findByText('Sign in to keep syncing')).toBeOnTheScreen();
});

test('a revoked session asks for a sign-in when the account provided the entitlement', async () => {
  const device = await createSyncSubscriber({ destination: 'server', subscription: 'free' });
  setAccountSubscription(device.server, 'active');
  await launchIdleAtSettings(device);

  device.server.revokeSessions();
  await suspendApp(device, { minutes: 1 });

  expect(await screen.findByText('Sign in to keep syncing')).toBeOnTheScreen();
});

test('a successful run clears the error', async () => {
  const device = await createSyncSubscriber();
  device.cloudStore.setFailure('storageFull');
  await launchIdleAtSettings(device);
  await openSyncScreen();
  await screen.findByText('Storage is full');

  device.cloudStore.setFailure(null);
  await pressButton('Sync now');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('the Sync screen counts skipped files', async () => {
  const device = await createSyncSubscriber();
  device.cloudStore.files.set('v1.note.a.1.b.0', new Uint8Array());
  await launchIdleAtSettings(device);

  await openSyncScreen();

  expect(await screen.findByText(/^1 file couldn’t be read yet/)).toBeOnTheScreen();
});

test('the Sync screen shows the progress of an upload', async () => {
  const device = await createSyncSubscriber({ destination: 'server' });
  await insertMistake(device.database, { notes: 'Subtract first' });
  device.server.setDelay('PUT /sync/files/:name', 10_000);
  await launchIdleAtSettings(device);
  await openSyncScreen();

  await advanceTimers(6000);

  expect(screen.getByText('Uploading · 1 of 3 items')).toBeOnTheScreen();
});

test('a lapsed subscription stops sync', async () => {
  const device = await createSyncSubscriberWithMistake({ subscription: 'lapsed' });

  await launchIdleAtSettings(device);

  expect(await screen.findByText('Sync is paused')).toBeOnTheScreen();
  expect(device.cloudStore.calls).toEqual([]);
});

test('a lapsed subscription keeps the notebook', async () => {
  const device = await createSyncSubscriberWithMistake({ subscription: 'lapsed' });

  await launchIdleAtSettings(device);

  await screen.findByText('Sync is paused');
  expect(await listTitles(device.database)).toEqual(['Solve for x']);
});

test('a renewal resumes sync', async () => {
  const device = await createSyncSubscriber({ subscription: 'lapsed' });
  await launchIdleAtSettings(device);

  device.services.billing.setEntitlement(STORE_ENTITLEMENTS.active);
  await act(async () => device.services.billing.emitUpdate());

  expect(await screen.findByText('iCloud · synced just now')).toBeOnTheScreen();
});
