import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';

import { getApiUrl } from '@/api/address';
import type { NetworkMonitor, Unsubscribe } from '@/type/device';
import { SECOND_MS } from '@contract/time';

const PROBE_TIMEOUT_MS = 10 * SECOND_MS;
const OFFLINE_PROBE_INTERVAL_MS = 3 * SECOND_MS;

let pendingProbe: Promise<void> | null = null;

/** Checks the body too, since a captive portal answers every URL with a 200. */
async function isServerReachable(): Promise<boolean> {
  try {
    const { data } = await axios.get<{ status?: string }>(
      `${getApiUrl()}/health`,
      { timeout: PROBE_TIMEOUT_MS },
    );
    return data.status === 'ok';
  } catch {
    return false;
  }
}

/** Sets the online state from one request to the server. Concurrent calls share that request. */
export function checkConnectivity(): Promise<void> {
  pendingProbe ??= isServerReachable().then(isReachable => {
    pendingProbe = null;
    onlineManager.setOnline(isReachable);
  });
  return pendingProbe;
}

/** The app is online only while the server answers, whatever the network reports. */
export function monitorConnectivity(network: NetworkMonitor): Unsubscribe {
  onlineManager.setEventListener(setOnline =>
    network.onChange(isConnected =>
      isConnected ? checkConnectivity() : setOnline(false),
    ),
  );
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  const probeTimer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) {
      checkConnectivity();
    }
  }, OFFLINE_PROBE_INTERVAL_MS);
  return () => {
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
