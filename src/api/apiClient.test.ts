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
