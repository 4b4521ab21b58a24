import { screen } from '@testing-library/react-native';

import { enableSync } from '../../src/app/sync/syncSettings';
import type { SyncDestination } from '../../src/domain/syncTarget';
import { insertMistake } from '../builders/mistakes';
import { createSubscriberDevice } from '../builders/subscriber';
import { createSyncDevice, syncInOrder } from '../builders/syncDevices';
import { createFakeCloudStore, type FakeCloudStore } from '../fakes/fakeCloudStore';
import { createFakeICloud, ICLOUD_ACCOUNT_ID } from '../fakes/fakeICloud';
import { addSyncRoutes } from '../fakes/fakeSyncRoutes';
import {
  advanceTimers,
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  waitForTextRemoval,
} from './app';

type SyncingDeviceOptions = Parameters<typeof createSubscriberDevice>[0] & {
  /** Null leaves sync off. */
  destination?: SyncDestination | null;
  /** The store of the device's iCloud account. */
  cloudStore?: FakeCloudStore;
};

/** Creates a subscriber's device for `launchApp`. By default it syncs through iCloud. */
export async function createSyncingDevice({
  destination = 'iCloud',
  cloudStore = createFakeCloudStore(),
  ...options
}: SyncingDeviceOptions = {}) {
  const device = await createSubscriberDevice({ iCloud: createFakeICloud(cloudStore), ...options });
  if (destination) {
    const accountId = destination === 'iCloud' ? ICLOUD_ACCOUNT_ID : device.server.account.id;
    await device.database.runTransaction((transaction) =>
      enableSync(transaction, { destination, accountId }),
    );
  }
  return { ...device, cloudStore, serverFiles: addSyncRoutes(device.server) };
}

/** Adds a mistake to `cloudStore` from a second device, which runs the engine without the app. */
export async function uploadRemoteMistake(cloudStore: FakeCloudStore, problemText: string) {
  const remoteDevice = await createSyncDevice(cloudStore, 1);
  const mistakeId = await insertMistake(remoteDevice.database, { problemText });
  await syncInOrder(remoteDevice);
  return { remoteDevice, mistakeId };
}

/** Launches the app and lets every run that the launch triggers end. */
export async function launchUntilIdle(device) {
  await launchApp(device);
  await advanceTimers(5000);
}

export async function launchSettings(device) {
  await launchUntilIdle(device);
  await openTab('Settings');
}

export const openSyncScreen = () => pressButton(/^Sync/);
export const toggleSync = () => pressControl('switch', 'Sync');
export const findSyncSwitch = (checked: boolean) =>
  screen.findByRole('switch', { name: 'Sync', checked });

/** Goes from the list to the editor, and saves new notes. */
export async function editNotes(problemText: string, notes: string) {
  await pressButton(new RegExp(problemText));
  await pressButton('Edit');
  await enterText('Notes', notes);
  await pressButton('Save');
  await waitForTextRemoval('Edit mistake');
}
