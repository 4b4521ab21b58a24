import type { AxiosRequestConfig } from 'axios';

/** `connect` is emitted on each connection, after which the others may have been missed. */
export const SERVER_EVENTS = ['connect', 'entitlement:changed', 'sync:changed'] as const;
export type ServerEvent = (typeof SERVER_EVENTS)[number];

/** The address of the Errata server, and the means to reach it. */
export interface ApiTransport {
  /** Undefined in a build without a server. */
  baseUrl: string | undefined;
  httpAdapter: AxiosRequestConfig['adapter'];
  /** The socket reconnects by itself. Returns a function that closes it. */
  openSocket(
    readToken: () => Promise<string | null>,
    listener: (event: ServerEvent) => void,
  ): () => void;
}
