import type { AxiosHeaders } from 'axios';

export type FakeResponse = { status: number; data?: unknown; headers?: Record<string, string> };

/** `parameter` is the last path segment, for a route that ends in one such as `:name`. */
export type FakeRequest = { body: unknown; parameter: string; headers: AxiosHeaders };

export type RouteHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

const DEFAULT_ERROR_CODES = {
  401: 'unauthorized',
  402: 'entitlement_required',
  404: 'not_found',
  429: 'daily_limit_reached',
};

export function createErrorResponse(
  status: number,
  code = DEFAULT_ERROR_CODES[status] ?? 'internal_error',
) {
  return { status, data: { code, message: code } };
}

/** Dispatches requests to routes named like `POST /analysis`, with injected failures and delays. */
export function createFakeRouter() {
  const routes = new Map();

  function findRoute(requestLine: string) {
    const prefix = `${requestLine.slice(0, requestLine.lastIndexOf('/'))}/:`;
    return (
      routes.get(requestLine) ??
      routes.get([...routes.keys()].find((name) => name.startsWith(prefix)))
    );
  }

  return {
    addRoute(name: string, handler: RouteHandler) {
      routes.set(name, { handler, bodies: [], failures: [], delayMs: 0 });
    },
    failNext(name: string, status: number, code?: string) {
      routes.get(name).failures.push(createErrorResponse(status, code));
    },
    setDelay(name: string, delayMs: number) {
      routes.get(name).delayMs = delayMs;
    },
    getRequestBodies: (name: string) => routes.get(name).bodies,
    async handleRequest(
      requestLine: string,
      headers: AxiosHeaders,
      body: unknown,
    ): Promise<FakeResponse> {
      const route = findRoute(requestLine);
      if (!route) return createErrorResponse(404);

      route.bodies.push(body);
      if (route.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, route.delayMs));
      const parameter = decodeURIComponent(requestLine.split('/').at(-1));
      return route.failures.shift() ?? route.handler({ body, parameter, headers });
    },
  };
}
