import {
  type UseMutationResult,
  useSuspenseQuery,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query';

import type { Reader } from '../../database/database';
import { getSettings, updateSettings } from '../../database/settings';
import type { Settings } from '../../domain/settings';
import { useDatabase } from './databaseContext';
import { DATABASE_QUERY_KEY } from './queryClient';
import { useDatabaseMutation } from './useDatabaseMutation';

export function createSettingsQuery(reader: Reader): UseSuspenseQueryOptions<Settings> {
  return {
    queryKey: [DATABASE_QUERY_KEY, 'settings'],
    queryFn: () => getSettings(reader),
    gcTime: Infinity,
  };
}

/** Never suspends: `DataProviders` loads the settings before it renders. */
export function useSettings(): Settings {
  return useSuspenseQuery(createSettingsQuery(useDatabase())).data;
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  return useDatabaseMutation(updateSettings);
}
