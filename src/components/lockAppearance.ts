import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';

import type { AuthenticationMethod } from '../services/authenticator/authenticator';

type LockAppearance = {
  icon: LucideIcon;
  title: string;
  /** Completes the sentence "Use … to open it." */
  credentials: string;
};

const LOCK_APPEARANCES: Record<AuthenticationMethod, LockAppearance> = {
  faceId: { icon: ScanFace, title: 'Face ID lock', credentials: 'Face ID or your passcode' },
  touchId: {
    icon: FingerprintPattern,
    title: 'Touch ID lock',
    credentials: 'Touch ID or your passcode',
  },
  fingerprint: {
    icon: FingerprintPattern,
    title: 'Fingerprint lock',
    credentials: 'your fingerprint or passcode',
  },
  biometrics: {
    icon: ScanFace,
    title: 'Biometric lock',
    credentials: 'biometrics or your passcode',
  },
  passcode: { icon: LockKeyhole, title: 'Passcode lock', credentials: 'your device passcode' },
  none: { icon: LockKeyhole, title: 'App lock', credentials: 'your device passcode' },
};

export function getLockAppearance(method: AuthenticationMethod = 'none'): LockAppearance {
  return LOCK_APPEARANCES[method];
}
