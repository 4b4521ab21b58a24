import axios, { type AxiosInstance, isAxiosError } from 'axios';

import type { ApiTransport } from '../services/apiTransport/apiTransport';
import { ApiError, toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 30_000;

type Credentials = {
  readToken?(): Promise<string | null>;
  /** Runs after a 401, before the request rejects. */
  onUnauthorized?(): Promise<void>;
  /** Runs after a 402. If it resolves to true, the request is repeated once. */
  onEntitlementRequired?(): Promise<boolean>;
};

/** Creates a client whose failed requests reject with `ApiError`. */
export function createApiClient(
  transport: ApiTransport,
  credentials: Credentials = {},
): AxiosInstance {
  const { readToken, onUnauthorized, onEntitlementRequired } = credentials;
  const client = axios.create({
    baseURL: transport.baseUrl,
    adapter: transport.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  client.interceptors.request.use(async (config) => {
    if (!config.baseURL) throw new ApiError('not_configured');
    const token = await readToken?.();
    if (token) config.headers.setAuthorization(`Bearer ${token}`);
    return config;
  });

  client.interceptors.response.use(null, async (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    if (error.status === 401) await onUnauthorized?.();
    if (error.status === 402 && error.config && (await onEntitlementRequired?.())) {
      const clientWithoutRetry = createApiClient(transport, { readToken, onUnauthorized });
      return clientWithoutRetry.request(error.config);
    }
    throw toApiError(error);
  });
  return client;
}
