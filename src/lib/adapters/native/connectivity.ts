import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectionType, Connectivity } from '../connectivity';

function parseConnectionType(state: NetInfoState): ConnectionType {
  if (state.isConnected === false) return 'none';
  return state.details?.isConnectionExpensive ? 'cellular' : 'wifi';
}

export function createNativeConnectivity(): Connectivity {
  // The reachability check would poll a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getConnectionType: async () => parseConnectionType(await NetInfo.fetch()),
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(parseConnectionType(state))),
  };
}
