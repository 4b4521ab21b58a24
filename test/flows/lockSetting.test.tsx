import { screen } from '@testing-library/react-native';

import { getSettings } from '../../src/database/settings';
import { createTestDevice } from '../builders/device';
import { launchApp, openTab, pressControl, suspendApp } from '../helpers/app';
import { createProtectedDevice, launchUnlockedApp } from '../helpers/lock';

const toggleLock = () => pressControl('switch', 'Face ID lock');
const findLockSwitch = (checked) => screen.findByRole('switch', { name: 'Face ID lock', checked });

describe('with the lock off', () => {
  let device, authenticator;
  beforeEach(async () => {
    device = await createTestDevice();
    authenticator = device.services.authenticator;
    await launchApp(device);
  });

  test('never prompts', async () => {
    await suspendApp(device, { minutes: 2 });

    expect(authenticator.authenticate).not.toHaveBeenCalled();
  });

  test.each([
    ['faceId', 'Face ID lock'],
    ['touchId', 'Touch ID lock'],
    ['fingerprint', 'Fingerprint lock'],
    ['passcode', 'Passcode lock'],
  ])('the method %s has the label %j', async (method, name) => {
    authenticator.getMethod.mockResolvedValue(method);

    await openTab('Settings');

    expect(await screen.findByRole('switch', { name })).toBeEnabled();
  });

  test('without a device passcode the switch is disabled and explained', async () => {
    authenticator.getMethod.mockResolvedValue('none');

    await openTab('Settings');

    expect(await screen.findByRole('switch', { name: /Set a device passcode/ })).toBeDisabled();
  });

  test('the switch is enabled on return from setting a passcode', async () => {
    authenticator.getMethod.mockResolvedValueOnce('none');
    await openTab('Settings');
    await screen.findByText(/Set a device passcode/);

    await suspendApp(device, { minutes: 2 });

    expect(await findLockSwitch(false)).toBeEnabled();
  });

  test('turning it on takes one prompt', async () => {
    await openTab('Settings');

    await toggleLock();

    await findLockSwitch(true);
    expect(authenticator.authenticate.mock.calls).toEqual([['Turn on the lock']]);
  });

  test('turning it on protects the app switcher snapshot', async () => {
    await openTab('Settings');

    await toggleLock();

    await findLockSwitch(true);
    expect(device.services.appSwitcherProtection.enable).toHaveBeenCalledTimes(1);
  });

  test('it stays off when authentication fails', async () => {
    authenticator.authenticate.mockResolvedValue('failed');
    await openTab('Settings');

    await toggleLock();

    await screen.findByText(/We couldn’t confirm it’s you/);
    expect((await getSettings(device.database)).lockEnabled).toBe(false);
  });
});

describe('with the lock on', () => {
  let device;
  beforeEach(async () => {
    device = await createProtectedDevice();
    await launchUnlockedApp(device);
    await openTab('Settings');
  });

  test('it stays on when the prompt is canceled', async () => {
    await toggleLock();

    expect((await getSettings(device.database)).lockEnabled).toBe(true);
  });

  test('turning it off ends the app switcher protection', async () => {
    device.services.authenticator.authenticate.mockResolvedValue('success');

    await toggleLock();

    await findLockSwitch(false);
    expect(device.services.appSwitcherProtection.disable).toHaveBeenCalledTimes(1);
  });
});
