import {
  CloudStoreError,
  type CloudStoreErrorCode,
} from '../../src/services/cloudStore/cloudStore';

type Method = 'list' | 'read' | 'write' | 'remove';

/** An in-memory directory. Devices that share one instance share an account. */
export function createFakeCloudStore() {
  const files = new Map<string, Uint8Array>();
  const calls: { method: Method; name?: string }[] = [];
  let failure: { code: CloudStoreErrorCode; method?: Method } | null = null;
  let isListed = (_name: string) => true;

  function recordCall(method: Method, name?: string) {
    calls.push({ method, name });
    if (failure && (failure.method ?? method) === method) throw new CloudStoreError(failure.code);
  }

  return {
    files,
    calls,
    /** Fails every call, or those of `method`, until it is called with null. */
    setFailure(code: CloudStoreErrorCode | null, method?: Method) {
      failure = code && { code, method };
    },
    /** Omits the names that `filter` rejects from listings, as iCloud does with late files. */
    setListingFilter(filter: (name: string) => boolean) {
      isListed = filter;
    },
    async list() {
      recordCall('list');
      return [...files.keys()].filter(isListed);
    },
    async read(name: string) {
      recordCall('read', name);
      return files.get(name) ?? null;
    },
    async write(name: string, bytes: Uint8Array) {
      recordCall('write', name);
      files.set(name, bytes);
    },
    async remove(name: string) {
      recordCall('remove', name);
      files.delete(name);
    },
  };
}

export type FakeCloudStore = ReturnType<typeof createFakeCloudStore>;
