import { useIsFocused } from '@react-navigation/native';
import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Reader } from '../../database/database';
import { useDatabase } from './databaseContext';
import { DATABASE_QUERY_KEY } from './queryClient';

/** Reads for a screen, and again after each commit. A hidden screen reads when it is next shown. */
export function useDatabaseQuery<Data>(
  key: QueryKey,
  read: (reader: Reader) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => read(database),
    subscribed: useIsFocused(),
    ...options,
  });
}
