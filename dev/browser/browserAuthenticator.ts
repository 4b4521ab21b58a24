import type {
  AuthenticationMethod,
  Authenticator,
} from '../../src/services/authenticator/authenticator';
import type { DevSection } from '../devEnvironment';
import { createDevChoice } from '../panel/devChoice';

/** Long enough to see the lock screen. */
const PROMPT_DURATION_MS = 700;

const METHOD_LABELS: Record<AuthenticationMethod, string> = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  fingerprint: 'Fingerprint',
  biometrics: 'Other biometrics',
  passcode: 'Passcode only',
  none: 'No passcode',
};

const RESULT_LABELS = {
  success: 'Unlock succeeds',
  canceled: 'Unlock is canceled',
  failed: 'Unlock fails',
};

/** `resumeApp` simulates the return from system settings. */
export function createBrowserAuthenticator(
  resumeApp: () => void,
): Authenticator & { sections: DevSection[] } {
  const method = createDevChoice(
    localStorage,
    'Device security',
    METHOD_LABELS,
    'faceId',
    resumeApp,
  );
  const result = createDevChoice(localStorage, 'Authentication', RESULT_LABELS, 'success');

  return {
    getMethod: async () => method.getValue(),
    async authenticate() {
      if (method.getValue() === 'none') return 'passcodeNotSet';
      await new Promise((resolve) => setTimeout(resolve, PROMPT_DURATION_MS));
      return result.getValue();
    },
    sections: [method.section, result.section],
  };
}
