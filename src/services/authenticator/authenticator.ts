/** `biometrics` is Android's face or iris recognition. `none` means that no passcode is set. */
export type AuthenticationMethod =
  'faceId' | 'touchId' | 'fingerprint' | 'biometrics' | 'passcode' | 'none';

export type AuthenticationResult = 'success' | 'canceled' | 'failed' | 'passcodeNotSet';

/** Verifies the owner of the device, with biometrics or the device passcode. */
export interface Authenticator {
  getMethod(): Promise<AuthenticationMethod>;
  /** The prompt makes the app `inactive` on iOS, and can send it to the `background` on Android. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
