import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor, NetworkState } from '../types';

function toNetworkState(state: NetInfoState): NetworkState {
  return {
    // Null means unknown. A request settles it, and a server on a local network needs no internet.
    isConnected: state.isConnected !== false,
    isMetered: state.type === 'cellular' || state.details?.isConnectionExpensive === true,
  };
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(toNetworkState(state))),
  };
}
