import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Reader } from '../../database/database';
import { useDatabase } from './databaseContext';

/** Reads once when the component mounts. Unlike `useDatabaseQuery`, it ignores later commits. */
export function useDatabaseSnapshot<Data>(
  read: (reader: Reader) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['databaseSnapshot', useId()],
    queryFn: () => read(database),
    staleTime: Infinity,
    gcTime: 0,
  });
}
