import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { failInterruptedAnalysisRequests } from '../../database/analyses/analysisRequests';
import { type Database, openDatabase } from '../../database/database';
import type { Services } from '../../services/services';
import { useServices } from '../core/servicesContext';
import { DatabaseProvider } from './databaseContext';
import { DatabaseOpenError } from './DatabaseOpenError';
import { createQueryClient } from './queryClient';
import { createSettingsQuery } from './useSettings';

type DataSources = { database: Database; queryClient: QueryClient };

/** Renders `children` once the database is open, or throws `DatabaseOpenError` to the boundary. */
export default function DataProviders({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [sources, setSources] = useState<DataSources>();
  const [error, setError] = useState<DatabaseOpenError>();

  useEffect(() => {
    openDataSources(services).then(setSources, (cause) => setError(new DatabaseOpenError(cause)));
  }, [services]);

  if (error) throw error;
  if (!sources) return null;
  return (
    <DatabaseProvider value={sources.database}>
      <QueryClientProvider client={sources.queryClient}>{children}</QueryClientProvider>
    </DatabaseProvider>
  );
}

async function openDataSources(services: Services): Promise<DataSources> {
  const database = await openDatabase(services);
  await failInterruptedAnalysisRequests(database);
  const queryClient = createQueryClient(database, services.crashReporter);
  // The first frame depends on the settings, because it may have to be the lock screen.
  await queryClient.fetchQuery(createSettingsQuery(database));
  return { database, queryClient };
}
