import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Database } from '../../database/database';
import type { CrashReporter } from '../../services/crashReporter/crashReporter';
import { showToast } from '../toasts/toastStore';

/** The first element of the key of every query that reads the database. */
export const DATABASE_QUERY_KEY = 'database';

/** A download commits many times a second, which would restart each query before it can finish. */
const SYNC_INVALIDATION_INTERVAL_MS = 500;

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
  invalidateOnCommits(queryClient, database);
  return queryClient;
}

function invalidateOnCommits(queryClient: QueryClient, database: Database): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function invalidateDatabaseQueries(): void {
    clearTimeout(timer);
    timer = undefined;
    restartQueries(queryClient, [DATABASE_QUERY_KEY]);
  }

  database.subscribeToCommits((origin) => {
    if (origin === 'local') invalidateDatabaseQueries();
    else timer ??= setTimeout(invalidateDatabaseQueries, SYNC_INVALIDATION_INTERVAL_MS);
  });
}

/** Cancels first, because invalidation alone would keep a first fetch that began before the change. */
export function restartQueries(queryClient: QueryClient, queryKey: QueryKey): void {
  void queryClient.cancelQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey });
}

/** Resolves when the visible queries have read the latest commit. */
export function waitForDatabaseQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey: [DATABASE_QUERY_KEY], fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}
