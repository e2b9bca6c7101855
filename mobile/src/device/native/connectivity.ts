import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../network';
import { lifecycle } from './system';

export function createConnectivity(serverUrl: string): Connectivity {
  // Left alone, NetInfo and Android both ask a Google host, which some networks block.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl}/config`,
    // A server that answers with an error has still been reached.
    reachabilityTest: async () => true,
  });
  return {
    onChange(listener) {
      const stopListening = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
      // iOS tells a suspended app nothing about the network.
      const stopRefreshing = lifecycle.onForeground(NetInfo.refresh);
      return () => {
        stopListening();
        stopRefreshing();
      };
    },
  };
}
