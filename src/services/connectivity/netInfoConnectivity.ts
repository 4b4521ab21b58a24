import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from './connectivity';

/** Configuring NetInfo removes its listeners, so call this before anything subscribes to it. */
export function createNetInfoConnectivity(): Connectivity {
  // The default reachability test polls a Google server, which some networks block.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `fetch` returns a cached state, which can be stale after time in the background.
    isOnline: async () => isOnlineState(await NetInfo.refresh()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnlineState(state))),
  };
}

function isOnlineState({ isConnected }: NetInfoState): boolean {
  return isConnected !== false;
}
