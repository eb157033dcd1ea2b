import { Linking } from 'react-native';
import { createStore } from 'zustand';

import type { Unsubscribe } from '@/type/device';

/** Holds the last opened link until the signed-in navigator takes it. */
const pendingLinkStore = createStore<{ url: string | null }>(() => ({
  url: null,
}));

export function captureLinks(): Unsubscribe {
  Linking.getInitialURL().then(
    url => url && pendingLinkStore.setState({ url }),
  );
  const subscription = Linking.addEventListener('url', ({ url }) =>
    pendingLinkStore.setState({ url }),
  );
  return () => subscription.remove();
}

export function takePendingLink(): string | null {
  const { url } = pendingLinkStore.getState();
  pendingLinkStore.setState({ url: null });
  return url;
}

export function subscribeToLinks(listener: (url: string) => void): Unsubscribe {
  return pendingLinkStore.subscribe(({ url }) => {
    if (url) {
      takePendingLink();
      listener(url);
    }
  });
}
