import { screen } from '@testing-library/react-native';

import { setMistakeDeleted } from '../../src/database/mistakes/mistakeWrites';
import { insertMistake } from '../builders/mistakes';
import { createSyncSubscriber, createSyncSubscriberWithMistake } from '../builders/subscriber';
import { readAllText, selectValues } from '../builders/syncDevices';
import { createFakeCloudStore } from '../fakes/fakeCloudStore';
import {
  advanceTimers,
  launchApp,
  pressButton,
  setLifecycleState,
  setOnline,
  suspendApp,
} from '../helpers/app';
import {
  editNotes,
  launchIdleAtSettings,
  launchUntilIdle,
  openSyncScreen,
  uploadRemoteMistake,
} from '../helpers/sync';

const REMOTE_TEXT = 'Name the capital of Australia';

/** Launches the app, then puts a mistake in its store without an event. */
async function launchBeforeRemoteChange() {
  const device = await createSyncSubscriber();
  const remoteStore = createFakeCloudStore();
  await uploadRemoteMistake(remoteStore, REMOTE_TEXT);
  await launchUntilIdle(device);
  remoteStore.files.forEach((bytes, name) => device.cloudStore.files.set(name, bytes));
  return device;
}

async function launchWithMistake(options = {}) {
  const device = await createSyncSubscriberWithMistake(options);
  await launchUntilIdle(device);
  return device;
}

test('syncs at launch', async () => {
  const device = await createSyncSubscriber();
  await uploadRemoteMistake(device.cloudStore, REMOTE_TEXT);

  await launchApp(device);

  expect(await screen.findByText(REMOTE_TEXT)).toBeOnTheScreen();
});

test('syncs on foreground', async () => {
  const device = await launchBeforeRemoteChange();

  await suspendApp(device, { minutes: 1 });

  expect(await screen.findByText(REMOTE_TEXT)).toBeOnTheScreen();
});

test('syncs on reconnect', async () => {
  const { services } = await launchBeforeRemoteChange();

  await setOnline({ services }, true);

  expect(await screen.findByText(REMOTE_TEXT)).toBeOnTheScreen();
});

test('syncs when iCloud reports changed files', async () => {
  const { services } = await launchBeforeRemoteChange();

  services.iCloud.emitEvent('filesChange');

  expect(await screen.findByText(REMOTE_TEXT)).toBeOnTheScreen();
});

test('a burst of sync:changed events starts one run', async () => {
  const { server } = await launchWithMistake({ destination: 'server' });
  server.getRequestBodies('GET /sync/files').length = 0;

  for (let index = 0; index < 5; index++) {
    server.emitEvent('sync:changed');
    await advanceTimers(200);
  }
  await advanceTimers(5000);

  expect(server.getRequestBodies('GET /sync/files')).toHaveLength(1);
});

test('Sync now makes one list call when nothing has changed', async () => {
  const device = await createSyncSubscriber();
  await insertMistake(device.database);
  await launchIdleAtSettings(device);
  await openSyncScreen();
  device.cloudStore.calls.length = 0;

  await pressButton('Sync now');
  await advanceTimers(5000);

  expect(device.cloudStore.calls).toEqual([{ method: 'list' }]);
});

test('uploads an edit within 3 s', async () => {
  const { cloudStore } = await launchWithMistake();

  await editNotes('Solve for x', 'Subtract first');
  await advanceTimers(3000);

  expect(readAllText(cloudStore)).toContain('Subtract first');
});

test('uploads an edit without the delay when the app leaves the foreground', async () => {
  const device = await launchWithMistake();
  await editNotes('Solve for x', 'Subtract first');

  await setLifecycleState(device, 'background');
  await advanceTimers(200);

  expect(readAllText(device.cloudStore)).toContain('Subtract first');
});

test('uploads a deletion after its undo period', async () => {
  const { cloudStore, services } = await launchWithMistake();
  await pressButton(/Solve for x/);
  await pressButton('Delete');
  await advanceTimers(3000);

  services.clock.advanceTime({ seconds: 8 });
  await advanceTimers(5000);

  expect(readAllText(cloudStore)).not.toContain('Solve for x');
});

test('retries a minute after the store was unavailable', async () => {
  const device = await createSyncSubscriber();
  await uploadRemoteMistake(device.cloudStore, REMOTE_TEXT);
  device.cloudStore.setFailure('unavailable');
  await launchUntilIdle(device);

  device.cloudStore.setFailure(null);
  await advanceTimers(60_000);

  expect(await screen.findByText(REMOTE_TEXT)).toBeOnTheScreen();
});

test('makes no store call while sync is off', async () => {
  const device = await launchWithMistake({ destination: null });

  await suspendApp(device, { minutes: 1 });
  await advanceTimers(5000);

  expect(device.cloudStore.calls).toEqual([]);
});

test('a launch with sync off removes the text of a mistake deleted 31 days ago', async () => {
  const device = await createSyncSubscriber({ destination: null });
  const id = await insertMistake(device.database);
  await device.database.runTransaction((transaction) =>
    setMistakeDeleted(transaction, { id, deleted: true }),
  );
  device.services.clock.advanceTime({ days: 31 });

  await launchUntilIdle(device);

  expect(await selectValues(device, 'select problemText from mistakes')).toEqual(['']);
});
