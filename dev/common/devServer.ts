import Constants from 'expo-constants';

import { createApiClient } from '../../src/api/apiClient';
import type { Schemas } from '../../src/api/schemas';
import { startSession } from '../../src/app/account/session';
import { openDatabase } from '../../src/database/database';
import type { Services } from '../../src/services/services';
import type { DevSection } from '../devEnvironment';

const DEV_API_PORT = 8000;

/** Without EXPO_PUBLIC_API_BASE_URL, the server is on the machine that serves the bundle. */
export function getDevApiBaseUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return process.env.EXPO_PUBLIC_API_BASE_URL || `http://${hostname}:${DEV_API_PORT}`;
}

export const testLoginSection: DevSection = {
  title: 'Account',
  actions: [{ label: 'Test login', run: signInAsTestUser, restartsApp: true }],
};

async function signInAsTestUser(services: Services): Promise<void> {
  const client = createApiClient(services.apiTransport);
  const { data } = await client.post<Schemas['SessionToken']>('/dev/login');
  await startSession(services, await openDatabase(services), data.token);
}
