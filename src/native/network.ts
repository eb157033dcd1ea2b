import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/type/device';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo probes a Google URL by default. The API layer probes our own /health instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: handler =>
      // `isConnected` is null while the state is unknown.
      NetInfo.addEventListener(state => handler(state.isConnected !== false)),
  };
}
