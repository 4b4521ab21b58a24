import type { TestDevice } from '../builders/device';
import { insertMistake, type MistakeSeed } from '../builders/mistakes';
import { launchApp, pressButton } from './app';

/** Launches the app and opens its only mistake, which is in Math. */
export async function launchAtMistake(device: TestDevice) {
  await launchApp(device);
  await pressButton(/Math/);
}

/** Returns the id of the new mistake. */
export async function launchAtNewMistake(device: TestDevice, seed?: MistakeSeed) {
  const mistakeId = await insertMistake(device.database, seed);
  await launchAtMistake(device);
  return mistakeId;
}
