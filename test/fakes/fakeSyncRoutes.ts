import { createErrorResponse, type FakeRequest } from './fakeRouter';
import type { FakeServer } from './fakeServer';

/** Adds the file API to `server`, and returns the account's files. */
export function addSyncRoutes(server: FakeServer) {
  const files = new Map<string, Uint8Array>();
  let version = 0;

  function listFiles({ headers }: FakeRequest) {
    const etag = `"${version}"`;
    if (headers.get('If-None-Match') === etag) return { status: 304, headers: { etag } };
    return { status: 200, headers: { etag }, data: { names: [...files.keys()] } };
  }

  function downloadFile({ parameter }: FakeRequest) {
    const bytes = files.get(parameter);
    return bytes ? { status: 200, data: bytes.slice().buffer } : createErrorResponse(404);
  }

  async function uploadFile({ parameter, body }: FakeRequest) {
    files.set(parameter, new Uint8Array(await body.get('file').arrayBuffer()));
    version += 1;
    server.emitEvent('sync:changed');
    return { status: 204 };
  }

  function deleteFile({ parameter }: FakeRequest) {
    files.delete(parameter);
    version += 1;
    return { status: 204 };
  }

  server.addRoute('GET /sync/files', listFiles);
  server.addRoute('GET /sync/files/:name', downloadFile);
  server.addRoute('PUT /sync/files/:name', uploadFile, 'entitlement');
  server.addRoute('DELETE /sync/files/:name', deleteFile);
  return files;
}
