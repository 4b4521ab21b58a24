import { useEffect, useEffectEvent } from 'react';

import { useServices } from './servicesContext';

/** Calls `listener` each time the app becomes active. It is not called on mount. */
export function useForegroundListener(listener: () => void): void {
  const { appLifecycle } = useServices();
  const handleForeground = useEffectEvent(listener);

  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === 'active') handleForeground();
      }),
    [appLifecycle],
  );
}
