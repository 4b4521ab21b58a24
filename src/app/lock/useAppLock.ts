import { useEffect, useEffectEvent } from 'react';

import type { AuthenticationResult } from '../../services/authenticator/authenticator';
import { useServices } from '../core/servicesContext';
import { useSettings, useUpdateSettings } from '../data/useSettings';
import { showToast } from '../toasts/toastStore';
import type { Authenticate } from './authenticateContext';
import { useLockState } from './useLockState';

type AppLock = {
  isLocked: boolean;
  /** True while locked, and while the app is not in the foreground. */
  isContentHidden: boolean;
  /** Null until the prompt has closed. */
  lastResult: AuthenticationResult | null;
  authenticate: Authenticate;
  requestUnlock(): Promise<void>;
};

/** Runs the lock. Call it once, above everything that the lock hides. */
export function useAppLock(): AppLock {
  const { appSwitcherProtection, crashReporter } = useServices();
  const { lockEnabled, lockGraceSec } = useSettings();
  const settingsUpdate = useUpdateSettings();
  const { state, authenticate } = useLockState(lockGraceSec);
  const isLocked = lockEnabled && state.isLocked;
  const isContentHidden = lockEnabled && (state.isLocked || state.isCovered);
  const shouldPrompt = isLocked && state.isActive && !state.hasPrompted;

  async function requestUnlock(): Promise<void> {
    const result = await authenticate('Unlock your notebook');
    if (result !== 'passcodeNotSet') return;
    settingsUpdate.mutate({ lockEnabled: false });
    showToast({ message: 'The lock is off because this device no longer has a passcode.' });
  }

  const openPrompt = useEffectEvent(requestUnlock);
  useEffect(() => {
    if (shouldPrompt) void openPrompt();
  }, [shouldPrompt]);

  useEffect(() => {
    if (!lockEnabled) return;
    appSwitcherProtection.enable().catch(crashReporter.reportError);
    return () => void appSwitcherProtection.disable().catch(crashReporter.reportError);
  }, [appSwitcherProtection, crashReporter, lockEnabled]);

  return { isLocked, isContentHidden, lastResult: state.lastResult, authenticate, requestUnlock };
}
