import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import type { Transaction } from '../../database/database';
import { useDatabase } from './databaseContext';
import { waitForDatabaseQueries } from './queryClient';

/** Runs one user action as one transaction. It is pending until the screen's queries show it. */
export function useDatabaseMutation<Result, Input = void>(
  write: (transaction: Transaction, input: Input) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Input>, 'onSuccess' | 'onError'>,
): UseMutationResult<Result, Error, Input> {
  const database = useDatabase();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(input) {
      const result = await database.runTransaction((transaction) => write(transaction, input));
      await waitForDatabaseQueries(queryClient);
      return result;
    },
    ...options,
  });
}
