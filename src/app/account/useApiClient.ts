import type { AxiosInstance } from 'axios';
import { useMemo } from 'react';

import { useServices } from '../core/servicesContext';
import { useDatabase } from '../data/databaseContext';
import { createSessionClient } from './session';

export function useApiClient(): AxiosInstance {
  const services = useServices();
  const database = useDatabase();
  return useMemo(() => createSessionClient(services, database), [services, database]);
}
