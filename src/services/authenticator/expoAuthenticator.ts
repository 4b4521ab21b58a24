import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { AuthenticationMethod, AuthenticationResult, Authenticator } from './authenticator';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];
const ENROLLMENT_ERRORS: LocalAuthenticationError[] = ['passcode_not_set', 'not_enrolled'];

export const expoAuthenticator: Authenticator = { getMethod, authenticate };

async function getMethod(): Promise<AuthenticationMethod> {
  const level = await getEnrolledLevelAsync();
  if (level === SecurityLevel.NONE) return 'none';
  if (level === SecurityLevel.SECRET) return 'passcode';

  const types = await supportedAuthenticationTypesAsync();
  const hasFingerprintSensor = types.includes(AuthenticationType.FINGERPRINT);
  if (Platform.OS === 'ios') return hasFingerprintSensor ? 'touchId' : 'faceId';
  return hasFingerprintSensor ? 'fingerprint' : 'biometrics';
}

async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
  const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
  if (result.success) return 'success';
  if (CANCELLATION_ERRORS.includes(result.error)) return 'canceled';
  // `not_enrolled` means no passcode on Android, but only no biometrics on iOS.
  if (ENROLLMENT_ERRORS.includes(result.error) && (await getMethod()) === 'none') {
    return 'passcodeNotSet';
  }
  return 'failed';
}
