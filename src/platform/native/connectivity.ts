import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../system';

/** Online means that the server at `apiBaseUrl` responds. */
export function createConnectivity(apiBaseUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl.replace(/\/$/, '')}/health`,
    reachabilityTest: async response => response.status === 200,
    useNativeReachability: false,
  });
  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      // NetInfo also emits while a health request is pending, and when only the signal strength changes.
      return NetInfo.addEventListener(({ isInternetReachable: isOnline }) => {
        if (typeof isOnline === 'boolean' && isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
