import { useEffect } from 'react';

import { useServerEvent } from '../account/serverEvents';
import { useServices } from '../core/servicesContext';
import { useDatabase } from '../data/databaseContext';
import { useSettings } from '../data/useSettings';
import { useSubscriptionState } from '../subscription/useSubscriptionState';
import type { SyncController } from './syncController';

const LOCAL_CHANGE_DEBOUNCE_MS = 2000;
const NETWORK_EVENT_DEBOUNCE_MS = 1000;

export function useSyncTriggers(controller: SyncController): void {
  useSettingsTrigger(controller);
  useDeviceTriggers(controller);
  useServerTriggers(controller);
  useICloudTriggers(controller);
}

/** Runs at launch, and restarts whenever a precondition of the run in progress changes. */
function useSettingsTrigger(controller: SyncController): void {
  const { syncEnabled, syncTarget, account } = useSettings();
  const subscriptionState = useSubscriptionState();

  useEffect(() => {
    void controller.requestRun();
    return controller.cancelRuns;
  }, [controller, syncEnabled, syncTarget, account?.id, subscriptionState]);
}

function useDeviceTriggers(controller: SyncController): void {
  const { appLifecycle, connectivity } = useServices();
  const database = useDatabase();

  useEffect(() => {
    const subscriptions = [
      database.subscribeToCommits((origin) => {
        if (origin === 'local') controller.scheduleRun(LOCAL_CHANGE_DEBOUNCE_MS);
      }),
      appLifecycle.subscribe((state) => {
        if (state === 'active') void controller.requestRun();
        // Timers stop in the background.
        else controller.flushScheduledRun();
      }),
      connectivity.subscribe((isOnline) => {
        if (isOnline) controller.scheduleRun(NETWORK_EVENT_DEBOUNCE_MS);
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [controller, appLifecycle, connectivity, database]);
}

function useServerTriggers(controller: SyncController): void {
  const isDestination = useSettings().syncTarget?.destination === 'server';

  function handleEvent(): void {
    if (isDestination) controller.scheduleRun(NETWORK_EVENT_DEBOUNCE_MS);
  }
  useServerEvent('sync:changed', handleEvent);
  useServerEvent('connect', handleEvent);
}

function useICloudTriggers(controller: SyncController): void {
  const { iCloud } = useServices();
  const isDestination = useSettings().syncTarget?.destination === 'iCloud';

  useEffect(() => {
    if (!isDestination) return;
    return iCloud?.subscribe((event) => {
      if (event === 'accountChange') {
        controller.cancelRuns();
        controller.resetStatus();
      }
      controller.scheduleRun(NETWORK_EVENT_DEBOUNCE_MS);
    });
  }, [controller, iCloud, isDestination]);
}
