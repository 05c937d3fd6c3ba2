import NetInfo from '@react-native-community/netinfo';

import { createNetworkStatus } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('probes the API instead of a third party', () => {
  createNetworkStatus('https://api.test');

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    useNativeReachability: false,
    reachabilityUrl: 'https://api.test/healthz',
  });
});

test.each([
  [true, true, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected %s and isInternetReachable %s give isOnline %s',
  (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn();
    createNetworkStatus('https://api.test').subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });

    expect(listener).toHaveBeenCalledWith(expected);
  },
);
