import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { expoAppSwitcherProtection } from './expoAppSwitcherProtection';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => undefined),
  disableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
  enableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
  preventScreenCaptureAsync: jest.fn(async () => undefined),
}));

test.each([
  ['enable', 'ios', 'enableAppSwitcherProtectionAsync'],
  ['disable', 'ios', 'disableAppSwitcherProtectionAsync'],
  ['enable', 'android', 'preventScreenCaptureAsync'],
  ['disable', 'android', 'allowScreenCaptureAsync'],
])('%s on %s calls %s', async (method, platform, expectedFunction) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await expoAppSwitcherProtection[method]();

  expect(ScreenCapture[expectedFunction]).toHaveBeenCalledTimes(1);
});

test('disable resolves after the Android activity is destroyed', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  ScreenCapture.allowScreenCaptureAsync.mockRejectedValueOnce(
    new Error('The current activity is no longer available'),
  );

  await expect(expoAppSwitcherProtection.disable()).resolves.toBeUndefined();
});
