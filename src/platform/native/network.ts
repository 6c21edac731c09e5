import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../network';

export function createNetworkStatus(): NetworkStatus {
  // The default reachability check polls a third-party server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the status is unknown.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
