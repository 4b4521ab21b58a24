import { act, screen } from '@testing-library/react-native';

import type { AuthenticationResult } from '../../src/services/authenticator/authenticator';
import { saveSettings } from '../builders/database';
import { createTestDevice, type TestDevice } from '../builders/device';
import { insertMistake } from '../builders/mistakes';
import { launchApp } from './app';

export const LOCK_TITLE = 'Your notebook is locked';
export const PRIVATE_TEXT = 'Name the capital of Australia';

/** Creates a device that has the lock on and one mistake with `PRIVATE_TEXT`. */
export async function createProtectedDevice() {
  const device = await createTestDevice();
  await insertMistake(device.database, { problemText: PRIVATE_TEXT });
  await saveSettings(device.database, { lockEnabled: true });
  return device;
}

/** Launches and unlocks the app. The user cancels every later prompt. */
export async function launchUnlockedApp(device: TestDevice) {
  await launchApp(device);
  await screen.findByText(PRIVATE_TEXT);
  device.services.authenticator.authenticate.mockClear().mockResolvedValue('canceled');
}

/** Keeps the next prompt open until the returned function closes it. */
export function deferAuthentication({ services }: TestDevice) {
  let resolvePrompt: (result: AuthenticationResult) => void;
  services.authenticator.authenticate.mockReturnValueOnce(
    new Promise((resolve) => (resolvePrompt = resolve)),
  );
  return (result: AuthenticationResult) => act(async () => resolvePrompt(result));
}
