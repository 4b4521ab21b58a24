import { createEmitter } from '../../src/lib/createEmitter';
import type { CloudStore } from '../../src/services/cloudStore/cloudStore';
import type { ICloud, ICloudEvent } from '../../src/services/iCloud/iCloud';
import type { DevSection } from '../devEnvironment';
import { createDevChoice } from '../panel/devChoice';

const STATE_LABELS = {
  signedIn: 'iCloud signed in',
  signedOut: 'iCloud signed out',
  otherAccount: 'Other iCloud account',
  full: 'iCloud full',
};

const ACCOUNT_IDS = { signedIn: 'first', signedOut: null, otherAccount: 'second', full: 'first' };

/** Keeps each account's files in Cache Storage, so they never leave this browser profile. */
export function createBrowserICloud(): ICloud & { section: DevSection } {
  const { emit, subscribe } = createEmitter<ICloudEvent>();
  const state = createDevChoice(localStorage, 'iCloud', STATE_LABELS, 'signedIn', () =>
    emit('accountChange'),
  );

  return {
    store: createCacheStore(() => caches.open(`icloud-${ACCOUNT_IDS[state.getValue()]}`)),
    getAccountId: async () => ACCOUNT_IDS[state.getValue()],
    hasQuotaError: async () => state.getValue() === 'full',
    subscribe,
    section: state.section,
  };
}

function createCacheStore(openCache: () => Promise<Cache>): CloudStore {
  return {
    async list() {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
    async read(name) {
      const response = await (await openCache()).match(`/${name}`);
      return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    async write(name, bytes) {
      await (await openCache()).put(`/${name}`, new Response(bytes.slice()));
    },
    async remove(name) {
      await (await openCache()).delete(`/${name}`);
    },
  };
}
