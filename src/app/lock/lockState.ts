import type { LifecycleState } from '../../services/appLifecycle/appLifecycle';
import type { AuthenticationResult } from '../../services/authenticator/authenticator';
import { type ClockReading, hasGracePeriodExpired } from './gracePeriod';

/** It is tracked whether or not the lock is on. Turning the lock on authenticates, which unlocks. */
export type LockState = {
  isLocked: boolean;
  /** True while the system can show the app in the app switcher. */
  isCovered: boolean;
  isActive: boolean;
  isAuthenticating: boolean;
  /** Limits the automatic prompt to one each time the user opens the app. */
  hasPrompted: boolean;
  lastResult: AuthenticationResult | null;
  /** Null unless the app is in the background. */
  graceStart: ClockReading | null;
};

type LockEvent =
  | { type: LifecycleState; time: ClockReading; graceSec: number }
  | { type: 'promptOpened' }
  | { type: 'promptClosed'; time: ClockReading; result: AuthenticationResult };

export const INITIAL_LOCK_STATE: LockState = {
  isLocked: true,
  isCovered: false,
  isActive: false,
  isAuthenticating: false,
  hasPrompted: false,
  lastResult: null,
  graceStart: null,
};

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  const { graceStart, isAuthenticating } = state;

  switch (event.type) {
    case 'inactive':
      // On iOS the prompt itself makes the app inactive.
      return { ...state, isActive: false, isCovered: state.isCovered || !isAuthenticating };
    case 'background': {
      const next = {
        ...state,
        isActive: false,
        isCovered: true,
        graceStart: graceStart ?? event.time,
      };
      // Android's passcode prompt is another activity. Prompting on return from it would loop.
      return isAuthenticating ? next : { ...next, hasPrompted: false, lastResult: null };
    }
    case 'active': {
      const hasExpired =
        graceStart !== null && hasGracePeriodExpired(graceStart, event.time, event.graceSec);
      const isLocked = state.isLocked || hasExpired;
      return { ...state, isLocked, isActive: true, isCovered: false, graceStart: null };
    }
    case 'promptOpened':
      return { ...state, isAuthenticating: true, hasPrompted: true, lastResult: null };
    case 'promptClosed': {
      const next = { ...state, isAuthenticating: false, lastResult: event.result };
      // Removing the device passcode requires that passcode, so only the owner can have done it.
      const isOwner = event.result === 'success' || event.result === 'passcodeNotSet';
      // The result can arrive in the background. The time spent on the prompt must not lock again.
      return isOwner ? { ...next, isLocked: false, graceStart: graceStart && event.time } : next;
    }
  }
}
