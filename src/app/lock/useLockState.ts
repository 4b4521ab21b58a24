import { useCallback, useEffect, useReducer } from 'react';

import type { AuthenticationResult } from '../../services/authenticator/authenticator';
import { useServices } from '../core/servicesContext';
import type { Authenticate } from './authenticateContext';
import { readClock } from './gracePeriod';
import { INITIAL_LOCK_STATE, type LockState, reduceLockState } from './lockState';

/**
 * Feeds lifecycle and prompt events to `reduceLockState`. The state is not in a global store,
 * because Android can launch the app again in the same JavaScript runtime.
 */
export function useLockState(graceSec: number): { state: LockState; authenticate: Authenticate } {
  const { appLifecycle, authenticator, clock, crashReporter } = useServices();
  const [state, dispatch] = useReducer(reduceLockState, INITIAL_LOCK_STATE);

  useEffect(() => {
    dispatch({ type: appLifecycle.getState(), time: readClock(clock), graceSec });
    return appLifecycle.subscribe((type) => dispatch({ type, time: readClock(clock), graceSec }));
  }, [appLifecycle, clock, graceSec]);

  const authenticate = useCallback<Authenticate>(
    async (promptMessage) => {
      dispatch({ type: 'promptOpened' });
      const result = await authenticator
        .authenticate(promptMessage)
        .catch((error: Error): AuthenticationResult => {
          crashReporter.reportError(error);
          return 'failed';
        });
      dispatch({ type: 'promptClosed', time: readClock(clock), result });
      return result;
    },
    [authenticator, clock, crashReporter],
  );

  return { state, authenticate };
}
