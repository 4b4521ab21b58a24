import { act, screen } from '@testing-library/react-native';

import { showToast } from '../../src/app/toasts/toastStore';
import { advanceTimers, pressButton, suspendApp } from '../helpers/app';
import { createProtectedDevice, launchUnlockedApp } from '../helpers/lock';

test('a toast that is raised behind the lock appears after unlocking', async () => {
  const device = await createProtectedDevice();
  await launchUnlockedApp(device);
  await suspendApp(device, { minutes: 2 });
  await act(async () => showToast({ message: 'Sync is off.' }));
  await advanceTimers(6000);

  device.services.authenticator.authenticate.mockResolvedValue('success');
  await pressButton('Try again');

  expect(screen.getByText('Sync is off.')).toBeOnTheScreen();
});
