import {
  authenticateAsync,
  getEnrolledLevelAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { expoAuthenticator } from './expoAuthenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

test.each([
  { platform: 'ios', level: 3, types: [2], expected: 'faceId' },
  { platform: 'ios', level: 3, types: [1], expected: 'touchId' },
  { platform: 'ios', level: 1, types: [2], expected: 'passcode' },
  { platform: 'ios', level: 0, types: [2], expected: 'none' },
  { platform: 'android', level: 3, types: [1, 2], expected: 'fingerprint' },
  { platform: 'android', level: 2, types: [2], expected: 'biometrics' },
])(
  'the method on $platform at level $level with types $types is $expected',
  async ({ platform, level, types, expected }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    getEnrolledLevelAsync.mockResolvedValue(level);
    supportedAuthenticationTypesAsync.mockResolvedValue(types);

    expect(await expoAuthenticator.getMethod()).toBe(expected);
  },
);

test('prompts with the device passcode as fallback', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await expoAuthenticator.authenticate('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

test.each([
  { error: 'user_cancel', level: 1, expected: 'canceled' },
  { error: 'system_cancel', level: 1, expected: 'canceled' },
  { error: 'app_cancel', level: 1, expected: 'canceled' },
  { error: 'lockout', level: 1, expected: 'failed' },
  { error: 'authentication_failed', level: 1, expected: 'failed' },
  { error: 'unknown: -1004, User interaction is required.', level: 0, expected: 'failed' },
  { error: 'not_enrolled', level: 1, expected: 'failed' },
  { error: 'not_enrolled', level: 0, expected: 'passcodeNotSet' },
  { error: 'passcode_not_set', level: 0, expected: 'passcodeNotSet' },
])('the error $error at level $level is $expected', async ({ error, level, expected }) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await expoAuthenticator.authenticate('Unlock')).toBe(expected);
});
