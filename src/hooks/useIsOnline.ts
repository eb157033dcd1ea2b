import { useSyncExternalStore } from 'react';
import { onlineManager } from '@tanstack/react-query';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}
