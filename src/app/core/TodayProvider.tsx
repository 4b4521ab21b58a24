import { type ReactElement, type ReactNode, useCallback, useSyncExternalStore } from 'react';

import { toLocalDate } from '../../domain/dates';
import { useServices } from './servicesContext';
import { TodayContextProvider } from './todayContext';

/** Polling also detects a change of time zone, which a timer set for midnight would miss. */
const POLL_INTERVAL_MS = 5000;

export default function TodayProvider({ children }: { children: ReactNode }): ReactElement {
  const { appLifecycle, clock } = useServices();

  const subscribe = useCallback(
    (checkDate: () => void) => {
      const interval = setInterval(checkDate, POLL_INTERVAL_MS);
      const unsubscribe = appLifecycle.subscribe(checkDate);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [appLifecycle],
  );
  const today = useSyncExternalStore(subscribe, () => toLocalDate(clock.now()));

  return <TodayContextProvider value={today}>{children}</TodayContextProvider>;
}
