import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../builders/device';
import { launchApp, pressButton, suspendApp } from '../helpers/app';
import { startCapture } from '../helpers/capture';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  device.services.camera.state.isPermitted = false;
  await launchApp(device);
  await startCapture('Camera');
});

test('the screen explains why the camera is needed', async () => {
  expect(await screen.findByText(/Errata needs the camera to photograph/)).toBeOnTheScreen();
});

test('its button opens the system settings', async () => {
  await pressButton('Open settings');

  expect(device.services.linking.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('the camera starts on return once the permission is granted', async () => {
  await screen.findByText('Camera access is off');

  device.services.camera.state.isPermitted = true;
  await suspendApp(device, { seconds: 10 });

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
});
