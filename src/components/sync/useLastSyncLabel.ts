import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useSyncExternalStore } from 'react';

import { useServices } from '../../app/core/servicesContext';
import { useSettings } from '../../app/data/useSettings';

const REFRESH_INTERVAL_MS = 15_000;
const MINUTE_MS = 60_000;

/** Returns "just now" or "2 minutes ago", kept current, or null before the first sync. */
export function useLastSyncLabel(): string | null {
  const { clock } = useServices();
  const { lastSyncAt } = useSettings();

  return useSyncExternalStore(subscribeToInterval, () =>
    lastSyncAt === null ? null : formatElapsedTime(lastSyncAt, clock.now()),
  );
}

function subscribeToInterval(listener: () => void): () => void {
  const interval = setInterval(listener, REFRESH_INTERVAL_MS);
  return () => clearInterval(interval);
}

function formatElapsedTime(time: number, now: number): string {
  if (now - time < MINUTE_MS) return 'just now';
  return formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: 'floor' });
}
