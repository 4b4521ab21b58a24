import { io } from 'socket.io-client';

import { type ApiTransport, SERVER_EVENTS } from './apiTransport';

const REFUSAL_RETRY_DELAY_MS = 30_000;

export function createNetworkApiTransport(baseUrl: string | undefined): ApiTransport {
  return {
    baseUrl,
    httpAdapter: 'xhr',
    openSocket(readToken, listener) {
      if (!baseUrl) return () => undefined;

      const socket = io(baseUrl, {
        transports: ['websocket'],
        auth: async (sendAuth) => sendAuth({ token: await readToken().catch(() => null) }),
      });
      SERVER_EVENTS.forEach((event) => socket.on(event, () => listener(event)));

      let retryTimeout: ReturnType<typeof setTimeout> | undefined;
      socket.on('connect_error', () => {
        // Socket.IO retries after a network failure, but not after a refusal by the server.
        if (!socket.active) {
          retryTimeout = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
        }
      });

      return () => {
        clearTimeout(retryTimeout);
        socket.disconnect();
      };
    },
  };
}
