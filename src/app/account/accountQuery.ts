import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getAccount } from '../../api/account';
import type { Schemas } from '../../api/schemas';
import { restartQueries } from '../data/queryClient';
import { useAccount } from './useAccount';
import { useApiClient } from './useApiClient';

const ACCOUNT_QUERY_KEY = 'account';

/** Reads the account from the server. It has no data while signed out or after an offline launch. */
export function useAccountQuery(): UseQueryResult<Schemas['Account']> {
  const apiClient = useApiClient();
  const accountId = useAccount()?.id;

  return useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, accountId],
    queryFn: () => getAccount(apiClient),
    enabled: accountId !== undefined,
    // The response from an earlier session must not replace the account of a new one.
    gcTime: 0,
  });
}

export function refreshAccount(queryClient: QueryClient): void {
  restartQueries(queryClient, [ACCOUNT_QUERY_KEY]);
}
