import type {
  AuthenticationMethod,
  AuthenticationResult,
} from '../../src/services/authenticator/authenticator';

/** A device with Face ID that recognizes the user. */
export function createFakeAuthenticator() {
  return {
    getMethod: jest.fn(async (): Promise<AuthenticationMethod> => 'faceId'),
    authenticate: jest.fn(async (): Promise<AuthenticationResult> => 'success'),
  };
}
