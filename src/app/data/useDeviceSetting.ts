import { useQuery } from '@tanstack/react-query';

import { useForegroundListener } from '../core/useForegroundListener';

/**
 * Reads a value that the user can change in system settings, and again on each return to the app.
 * Returns undefined while loading.
 */
export function useDeviceSetting<Value>(
  key: string,
  read: () => Promise<Value>,
): Value | undefined {
  const { data, refetch } = useQuery({ queryKey: [key], queryFn: () => read() });
  useForegroundListener(() => void refetch());
  return data;
}
