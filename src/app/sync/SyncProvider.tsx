import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { applyRetention } from '../../sync/applyRetention';
import { useServices } from '../core/servicesContext';
import { useDatabase } from '../data/databaseContext';
import { createSyncController } from './syncController';
import { SyncControllerProvider } from './syncControllerContext';
import { useSyncTriggers } from './useSyncTriggers';

/** Applies retention at launch, then keeps the notebook in sync. */
export default function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const database = useDatabase();
  const controller = useMemo(() => createSyncController(services, database), [services, database]);

  useEffect(() => {
    controller
      .runExclusive(() => applyRetention({ ...services, database }))
      .catch(services.crashReporter.reportError);
  }, [controller, services, database]);
  useSyncTriggers(controller);

  return <SyncControllerProvider value={controller}>{children}</SyncControllerProvider>;
}
