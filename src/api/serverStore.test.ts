import { createSubscriberDevice, setAccountSubscription } from '../../test/builders/subscriber';
import { addSyncRoutes } from '../../test/fakes/fakeSyncRoutes';
import { createSessionClient } from '../app/account/session';
import { createReactNativeMultipartForms } from '../services/multipartForms/reactNativeMultipartForms';
import { createServerStore } from './serverStore';

// test/e2e/cloudStore.spec.ts checks the successful calls against the real server.

const UPLOAD_ROUTE = 'PUT /sync/files/:name';
const BYTES = Uint8Array.of(1, 2, 3);

async function createStore() {
  const { services, database, server } = await createSubscriberDevice();
  const client = createSessionClient(services, database);
  const store = createServerStore(client, services.multipartForms);
  return { store, client, services, server, files: addSyncRoutes(server) };
}

test.each([
  [401, 'unauthorized', 'signedOut'],
  [413, 'storage_quota_exceeded', 'storageFull'],
  [503, 'service_unavailable', 'unavailable'],
])('maps %i %s to %s', async (status, serverCode, code) => {
  const { store, server } = await createStore();
  server.failNext(UPLOAD_ROUTE, status, serverCode);

  await expect(store.write('record', BYTES)).rejects.toMatchObject({ code });
});

test('maps a network error to offline', async () => {
  const { store, services } = await createStore();
  services.connectivity.setOnline(false);

  await expect(store.read('record')).rejects.toMatchObject({ code: 'offline' });
});

test('maps a 200 that is not a listing to unavailable', async () => {
  const { store, server } = await createStore();
  server.addRoute('GET /sync/files', () => ({ status: 200, data: '<h1>Guest Wi-Fi</h1>' }));

  await expect(store.list()).rejects.toMatchObject({ code: 'unavailable' });
});

test('sends the ETag of the previous listing', async () => {
  const { store, server } = await createStore();
  const handleListing = jest.fn(() => ({
    status: 200,
    headers: { etag: '"7"' },
    data: { names: [] },
  }));
  server.addRoute('GET /sync/files', handleListing);
  await store.list();

  await store.list();

  expect(handleListing.mock.lastCall[0].headers.get('If-None-Match')).toBe('"7"');
});

test('repeats an upload after a 402 that the store transaction resolves', async () => {
  const { store, server, files } = await createStore();
  setAccountSubscription(server, 'lapsed');

  await store.write('record', BYTES);

  expect(files.get('record')).toEqual(BYTES);
});

test('sends the store transaction once, then maps a second 402 to entitlementRequired', async () => {
  const { store, server } = await createStore();
  server.failNext(UPLOAD_ROUTE, 402);
  server.failNext(UPLOAD_ROUTE, 402);

  await expect(store.write('record', BYTES)).rejects.toMatchObject({ code: 'entitlementRequired' });
  expect(server.getRequestBodies('PUT /subscription')).toHaveLength(1);
});

test('removes the temporary file of a failed upload', async () => {
  const { client, services, server } = await createStore();
  const store = createServerStore(client, createReactNativeMultipartForms(services.temporaryFiles));
  server.failNext(UPLOAD_ROUTE, 500);

  await expect(store.write('record', BYTES)).rejects.toThrow();

  expect(services.temporaryFiles.files.size).toBe(0);
});

test('abortRequests rejects the calls in progress only', async () => {
  const { store } = await createStore();
  const listing = store.list();

  store.abortRequests();

  await expect(listing).rejects.toThrow();
  expect(await store.list()).toEqual([]);
});
