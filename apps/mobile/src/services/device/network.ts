import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../types';

export function createNetworkStatus(apiUrl: string): NetworkStatus {
  NetInfo.configure({
    // Otherwise Android ignores reachabilityUrl and reports whether Google's servers answer.
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Both values are null until the first probe ends; requests are attempted meanwhile.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
