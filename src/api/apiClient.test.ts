import { createFakeNetwork } from '../../test/fakes/fakeNetwork';
import { createFakeServer } from '../../test/fakes/fakeServer';
import { createApiClient } from './apiClient';

function createClient(credentials) {
  const server = createFakeServer();
  const token = server.issueToken();
  const { apiTransport } = createFakeNetwork(server);
  return {
    server,
    client: createApiClient(apiTransport, { readToken: async () => token, ...credentials }),
  };
}

test('rejects with the status and the code of an error response', async () => {
  const { server, client } = createClient();
  server.failNext('GET /account', 503, 'service_unavailable');

  await expect(client.get('/account')).rejects.toMatchObject({
    status: 503,
    code: 'service_unavailable',
  });
});

test('reports the error page of a proxy as unexpected_response', async () => {
  const { server, client } = createClient();
  server.addRoute('GET /account', () => ({ status: 502, data: '<h1>Bad Gateway</h1>' }));

  await expect(client.get('/account')).rejects.toMatchObject({
    status: 502,
    code: 'unexpected_response',
  });
});

test('reports the 200 page of a captive portal as unexpected_response', async () => {
  const { server, client } = createClient();
  server.addRoute('GET /account', () => ({ status: 200, data: '<h1>Guest Wi-Fi</h1>' }));

  await expect(client.get('/account')).rejects.toMatchObject({ code: 'unexpected_response' });
});

test.each([
  ['the current token', 'revoked', 'revoked', 1],
  ['a missing token', null, null, 1],
  ['the token of an earlier session', 'revoked', 'new', 0],
])('handles a 401 for %s', async (_name, sentToken, currentToken, expectedCallCount) => {
  const onUnauthorized = jest.fn();
  const readToken = jest.fn().mockResolvedValueOnce(sentToken).mockResolvedValue(currentToken);
  const { client } = createClient({ readToken, onUnauthorized });

  await expect(client.get('/account')).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
});

test('repeats a request once with the same body after a 402', async () => {
  const { server, client } = createClient({ onEntitlementRequired: async () => true });

  await expect(client.post('/analysis', { subject: 'Math' })).rejects.toMatchObject({
    status: 402,
  });

  expect(server.getRequestBodies('POST /analysis')).toEqual([
    { subject: 'Math' },
    { subject: 'Math' },
  ]);
});

test('does not repeat a request when the account is still not entitled', async () => {
  const { server, client } = createClient({ onEntitlementRequired: async () => false });

  await expect(client.post('/analysis', {})).rejects.toMatchObject({ status: 402 });

  expect(server.getRequestBodies('POST /analysis')).toHaveLength(1);
});
