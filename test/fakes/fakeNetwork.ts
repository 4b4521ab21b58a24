import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { createEmitter } from '../../src/lib/createEmitter';
import { createFakeServer } from './fakeServer';

/** Creates the services through which one device reaches `server`. */
export function createFakeNetwork(server = createFakeServer()) {
  const { emit, subscribe } = createEmitter<boolean>();
  let isOnline = true;

  /** Settles as axios's XMLHttpRequest adapter does. */
  async function sendRequest(config: InternalAxiosRequestConfig) {
    if (!isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const requestLine = `${config.method.toUpperCase()} ${config.url}`;
    const reply = await applyTimeout(
      server.handleRequest(requestLine, config.headers, body),
      config,
    );

    const response = { statusText: '', headers: {}, data: '', ...reply, config };
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  return {
    apiTransport: {
      baseUrl: 'https://errata.test',
      httpAdapter: sendRequest,
      openSocket: (_readToken, listener) =>
        server.subscribeToEvents((event) => {
          if (isOnline) listener(event);
        }),
    },
    connectivity: {
      isOnline: async () => isOnline,
      subscribe,
      setOnline(value: boolean) {
        isOnline = value;
        emit(value);
      },
    },
  };
}

function applyTimeout<Reply>(reply: Promise<Reply>, config: InternalAxiosRequestConfig) {
  const code = config.transitional.clarifyTimeoutError
    ? AxiosError.ETIMEDOUT
    : AxiosError.ECONNABORTED;

  return new Promise<Reply>((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new AxiosError('Timeout', code, config)),
      config.timeout,
    );
    reply.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}
