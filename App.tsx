import type { ReactElement } from 'react';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ConfirmHost from '@/components/ConfirmHost';
import ErrorBoundary from '@/components/ErrorBoundary';
import ToastHost from '@/components/ToastHost';
import { DeviceContext } from '@/hooks/useDevice';
import { useStartup } from '@/hooks/useStartup';
import Router from '@/router';
import { getQueryClient } from '@/stores/queryCaches';
import { selectActiveProfileId, useSessionStore } from '@/stores/session';
import { colors } from '@/style/theme';
import type { Device } from '@/type/device';

interface AppProps {
  device: Device;
  /** Base URL of the server. */
  apiUrl: string;
}

function App({ device, apiUrl }: AppProps): ReactElement {
  const isReady = useStartup(device, apiUrl);
  const profileId = useSessionStore(selectActiveProfileId);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="dark-content" />
      <SafeAreaProvider>
        {isReady && (
          <DeviceContext value={device}>
            <ErrorBoundary crashReporter={device.crashReporter}>
              <QueryClientProvider client={getQueryClient(profileId)}>
                <Router />
              </QueryClientProvider>
              <ConfirmHost />
              <ToastHost />
            </ErrorBoundary>
          </DeviceContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.welcome },
});

export default App;
