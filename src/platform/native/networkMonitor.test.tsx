import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  ['no network', { type: 'none', isConnected: false, details: null }, false, false],
  ['an unknown network', { type: 'unknown', isConnected: null, details: null }, true, false],
  ['mobile data', { type: 'cellular', isConnected: true, details: {} }, true, true],
  [
    'another phone’s hotspot',
    { type: 'wifi', isConnected: true, details: { isConnectionExpensive: true } },
    true,
    true,
  ],
])('reports %s', (_name, state, isConnected, isMetered) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0](state);
  expect(listener).toHaveBeenLastCalledWith({ isConnected, isMetered });
});
