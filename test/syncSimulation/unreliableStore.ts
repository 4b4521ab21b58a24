import fc from 'fast-check';

import { type CloudStore, CloudStoreError } from '../../src/services/cloudStore/cloudStore';

export type Faults = {
  /** The listing omits this many of the most recently written files. */
  lateFileCount: number;
  /** The listing omits the files at the indexes where this repeating pattern is false. */
  listingPattern: boolean[];
  /** The connection drops at this call. */
  failingCallIndex: number;
  /** The failing call takes effect, and only its response is lost. */
  isResponseLost: boolean;
};

export const faultsArbitrary: fc.Arbitrary<Faults> = fc.record({
  lateFileCount: fc.constantFrom(0, 0, 0, 1, 2, 6),
  listingPattern: fc.oneof(fc.constant([true]), fc.array(fc.boolean(), { minLength: 2 })),
  failingCallIndex: fc.oneof(fc.constant(Infinity), fc.nat(10)),
  isResponseLost: fc.boolean(),
});

export function createUnreliableStore(store: CloudStore, faults: Faults): CloudStore {
  const { lateFileCount, listingPattern, failingCallIndex, isResponseLost } = faults;
  let callCount = 0;

  async function attemptCall<Result>(call: () => Promise<Result>) {
    const callIndex = callCount++;
    if (callIndex < failingCallIndex) return call();
    if (callIndex === failingCallIndex && isResponseLost) await call();
    throw new CloudStoreError('offline');
  }

  return {
    async list() {
      const names = await attemptCall(store.list);
      return names
        .slice(0, Math.max(0, names.length - lateFileCount))
        .filter((_name, index) => listingPattern[index % listingPattern.length])
        .reverse();
    },
    read: (name) => attemptCall(() => store.read(name)),
    write: (name, bytes) => attemptCall(() => store.write(name, bytes)),
    remove: (name) => attemptCall(() => store.remove(name)),
  };
}
