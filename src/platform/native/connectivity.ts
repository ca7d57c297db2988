import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../system';

/** Reports whether the phone has a network. The store finds out whether that network reaches the server. */
export function createConnectivity(): Connectivity {
  // By default, NetInfo on iOS polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      // NetInfo also emits when only the signal strength changes.
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected !== null && isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
