import { screen } from '@testing-library/react-native';

import { insertMistake } from '../builders/mistakes';
import { createSyncDevice, syncInOrder } from '../builders/syncDevices';
import type { FakeCloudStore } from '../fakes/fakeCloudStore';
import {
  advanceTimers,
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  waitForTextRemoval,
} from './app';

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

export async function launchIdleAtSettings(device) {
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
