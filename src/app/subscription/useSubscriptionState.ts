import { useSyncExternalStore } from 'react';

import { getSubscriptionState, type SubscriptionState } from '../../domain/account/entitlement';
import { useServices } from '../core/servicesContext';
import { useSettings } from '../data/useSettings';

/** Reads the cached entitlements, so it works offline. Expiry is rechecked on return to the app. */
export function useSubscriptionState(): SubscriptionState {
  const { appLifecycle, clock } = useServices();
  const settings = useSettings();
  return useSyncExternalStore(appLifecycle.subscribe, () =>
    getSubscriptionState(settings, clock.now()),
  );
}
