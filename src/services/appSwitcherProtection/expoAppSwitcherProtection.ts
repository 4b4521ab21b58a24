import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcherProtection } from './appSwitcherProtection';

const MAX_BLUR_INTENSITY = 1;

/** Android has only the window's FLAG_SECURE, which blocks screenshots as well. */
export const expoAppSwitcherProtection: AppSwitcherProtection = {
  enable() {
    if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    return preventScreenCaptureAsync();
  },
  disable() {
    if (Platform.OS === 'ios') return disableAppSwitcherProtectionAsync();
    // It rejects when the activity is destroyed, and then there is no window to clear the flag of.
    return allowScreenCaptureAsync().catch(() => undefined);
  },
};
