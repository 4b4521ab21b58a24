import type { Schemas } from '../../src/api/schemas';
import { createEmitter } from '../../src/lib/createEmitter';
import type { ServerEvent } from '../../src/services/apiTransport/apiTransport';
import {
  createErrorResponse,
  createFakeRouter,
  type FakeRequest,
  type RouteHandler,
} from './fakeRouter';

export const SIGN_IN_CODE = '482913';

export const CANNED_ANALYSIS: Schemas['Analysis'] = {
  cause: 'The 7 was added instead of subtracted.',
  solutionSteps: ['Subtract 7 from both sides.', 'Divide both sides by 3.'],
  knowledgePoints: ['Linear Equations', 'sign rules'],
  suggestion: 'Solve three more and check each one.',
  model: 'test-model',
};

const CANNED_SUMMARY: Schemas['Summary'] = {
  text: 'Start with linear equations, then practice sign rules.',
  model: 'test-model',
};

type Access = 'public' | 'session' | 'entitlement';

const getBearerToken = ({ headers }: FakeRequest) =>
  String(headers.Authorization).replace('Bearer ', '');

/** An in-memory Errata server with one account. */
export function createFakeServer() {
  const router = createFakeRouter();
  const events = createEmitter<ServerEvent>();
  const tokens = new Set<string>();
  let issuedTokenCount = 0;
  const account: Schemas['Account'] = {
    id: 'account-1',
    email: 'learner@example.com',
    entitlement: { isActive: false, expiresAt: null, productId: null },
    aiUsage: { usedCount: 0, dailyLimit: 50, resetsAt: '2026-03-10T00:00:00Z' },
  };

  function addRoute(name: string, handler: RouteHandler, access: Access = 'session') {
    router.addRoute(name, (request) => {
      if (access !== 'public' && !tokens.has(getBearerToken(request))) {
        return createErrorResponse(401);
      }
      if (access === 'entitlement' && !account.entitlement.isActive) {
        return createErrorResponse(402);
      }
      return handler(request);
    });
  }

  function issueToken() {
    const token = `token-${++issuedTokenCount}`;
    tokens.add(token);
    return token;
  }

  const server = {
    ...router,
    account,
    tokens,
    addRoute,
    issueToken,
    revokeSessions: () => tokens.clear(),
    emitEvent: events.emit,
    subscribeToEvents: events.subscribe,
  };
  addAccountRoutes(server);
  addAiRoutes(server);
  return server;
}

export type FakeServer = ReturnType<typeof createFakeServer>;

function addAccountRoutes({ account, addRoute, issueToken, tokens }) {
  function verifyCode({ body }: FakeRequest) {
    if (body.code !== SIGN_IN_CODE) return createErrorResponse(401, 'invalid_code');
    return { status: 200, data: { token: issueToken() } };
  }

  function revokeToken(request: FakeRequest) {
    tokens.delete(getBearerToken(request));
    return { status: 204 };
  }

  addRoute('POST /auth/code', () => ({ status: 202, data: { expiresInSeconds: 600 } }), 'public');
  addRoute('POST /auth/verify', verifyCode, 'public');
  addRoute('DELETE /auth/session', revokeToken);
  addRoute('GET /account', () => ({ status: 200, data: JSON.stringify(account) }));
  addRoute('DELETE /account', revokeToken);
  addRoute('PUT /subscription', ({ body }) => {
    account.entitlement = JSON.parse(body.signedTransaction);
    return { status: 200, data: account.entitlement };
  });
}

function addAiRoutes({ account, addRoute }) {
  function createAiResponse(data: unknown) {
    account.aiUsage.usedCount += 1;
    return { status: 200, data };
  }

  addRoute('POST /analysis', () => createAiResponse(CANNED_ANALYSIS), 'entitlement');
  addRoute('POST /summary', () => createAiResponse(CANNED_SUMMARY), 'entitlement');
}
