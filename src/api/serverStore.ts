import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';

import {
  type CloudStore,
  CloudStoreError,
  type CloudStoreErrorCode,
} from '../services/cloudStore/cloudStore';
import type { MultipartForms } from '../services/multipartForms/multipartForms';
import { ApiError } from './ApiError';
import type { Schemas } from './schemas';

const FILES_URL = '/sync/files';

/** Several photos can share one slow connection. */
const TRANSFER_TIMEOUT_MS = 120_000;

type Listing = { etag?: string; names: string[] };

type ServerStore = CloudStore & {
  /** Rejects the calls in progress without waiting for their timeout. */
  abortRequests(): void;
};

/** The signed-in account's files on the Errata server. */
export function createServerStore(
  client: AxiosInstance,
  multipartForms: MultipartForms,
): ServerStore {
  let listing: Listing = { names: [] };
  let abortController = new AbortController();

  function sendRequest<Data>(config: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
    return client
      .request<Data>({ ...config, signal: abortController.signal })
      .catch(rethrowRequestError);
  }

  return {
    async list() {
      const { status, headers, data } = await sendRequest<Schemas['FileList']>({
        url: FILES_URL,
        headers: { 'If-None-Match': listing.etag },
        validateStatus: (status) => status === 200 || status === 304,
      });
      if (status === 200) listing = { etag: headers.etag, names: data.names };
      return listing.names;
    },
    async read(name) {
      const response = await sendRequest<ArrayBuffer>({
        url: getFileUrl(name),
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
        validateStatus: (status) => status === 200 || status === 404,
      });
      return response.status === 200 ? new Uint8Array(response.data) : null;
    },
    async write(name, bytes) {
      const { formData, release } = await multipartForms.createFileForm('file', bytes);
      await sendRequest({
        method: 'put',
        url: getFileUrl(name),
        // Android refuses a form under axios's default content type. The platform adds the boundary.
        headers: { 'Content-Type': 'multipart/form-data' },
        data: formData,
        timeout: TRANSFER_TIMEOUT_MS,
      }).finally(release);
    },
    async remove(name) {
      await sendRequest({ method: 'delete', url: getFileUrl(name) });
    },
    abortRequests() {
      abortController.abort();
      abortController = new AbortController();
    },
  };
}

function getFileUrl(name: string): string {
  return `${FILES_URL}/${encodeURIComponent(name)}`;
}

function rethrowRequestError(error: unknown): never {
  throw error instanceof ApiError
    ? new CloudStoreError(getErrorCode(error), { cause: error })
    : error;
}

function getErrorCode({ code, status }: ApiError): CloudStoreErrorCode {
  if (status === 401) return 'signedOut';
  if (status === 402) return 'entitlementRequired';
  if (code === 'storage_quota_exceeded') return 'storageFull';
  return code === 'network_error' ? 'offline' : 'unavailable';
}
