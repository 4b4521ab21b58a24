import { QueryCache, QueryClient } from '@tanstack/react-query';

import type { Database } from '../../database/database';
import type { CrashReporter } from '../../services/crashReporter/crashReporter';
import { showToast } from '../toasts/toastStore';

/** The first element of the key of every query that reads the database. */
export const DATABASE_QUERY_KEY = 'database';

/** Creates a client whose database queries stay fresh until the next commit. */
export function createQueryClient(database: Database, crashReporter: CrashReporter): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (query.queryKey[0] === DATABASE_QUERY_KEY) crashReporter.reportError(error);
      },
    }),
    defaultOptions: {
      // The default mode would pause local reads and writes while the device is offline.
      queries: { networkMode: 'always', retry: false },
      mutations: {
        networkMode: 'always',
        // A mutation that shows its own error replaces this handler.
        onError(error) {
          crashReporter.reportError(error);
          showToast({ message: 'Something went wrong. Your notebook is safe.' });
        },
      },
    },
  });
  queryClient.setQueryDefaults([DATABASE_QUERY_KEY], { staleTime: Infinity });

  database.subscribeToCommits(() => {
    // Invalidation alone would keep a first fetch that began before the commit.
    void queryClient.cancelQueries({ queryKey: [DATABASE_QUERY_KEY] });
    void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] });
  });
  return queryClient;
}

/** Resolves when the visible queries have read the latest commit. */
export function waitForDatabaseQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey: [DATABASE_QUERY_KEY], fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}
