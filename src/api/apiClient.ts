import axios, {
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  isAxiosError,
} from 'axios';

import type { ApiTransport } from '../services/apiTransport/apiTransport';
import { ApiError, toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 30_000;

type Credentials = {
  readToken?(): Promise<string | null>;
  /** Runs after a 401 for the current token, before the request rejects. */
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

  async function readAuthorization(): Promise<string | undefined> {
    const token = await readToken?.();
    return token ? `Bearer ${token}` : undefined;
  }

  /** A late 401 for the token of an earlier session must not end the current one. */
  async function hasCurrentToken({ config }: AxiosError): Promise<boolean> {
    return config?.headers.Authorization === (await readAuthorization());
  }

  client.interceptors.request.use(async (config) => {
    if (!config.baseURL) throw new ApiError('not_configured');
    config.headers.Authorization = await readAuthorization();
    return config;
  });

  client.interceptors.response.use(rejectTextBody, async (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    if (error.status === 401 && (await hasCurrentToken(error))) await onUnauthorized?.();
    if (error.status === 402 && error.config && (await onEntitlementRequired?.())) {
      const clientWithoutRetry = createApiClient(transport, { readToken, onUnauthorized });
      return clientWithoutRetry.request(error.config);
    }
    throw toApiError(error);
  });
  return client;
}

/** The server sends JSON, bytes or nothing. A captive portal can respond 200 with its own page. */
function rejectTextBody(response: AxiosResponse): AxiosResponse {
  const hasTextBody = typeof response.data === 'string' && response.data !== '';
  if (hasTextBody) throw new ApiError('unexpected_response', response.status);
  return response;
}
