import { useCallback, useSyncExternalStore } from 'react';
import {
  notifyManager,
  useMutation,
  useQueryClient,
  type Query,
  type UseMutationResult,
} from '@tanstack/react-query';

import { checkConnectivity } from '@/api/connectivity';
import { isUnavailableError } from '@/utils/requestError';

export function useReconnect(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: checkConnectivity });
}

/** Epoch milliseconds of the newest cached response, or null if the cache is empty. */
export function useLastSavedAt(): number | null {
  const queries = useQueryClient()
    .getQueryCache()
    .findAll({ predicate: query => !query.meta?.isTransient });
  return (
    Math.max(0, ...queries.map(query => query.state.dataUpdatedAt)) || null
  );
}

function hasFailedRefetch(query: Query): boolean {
  const { data, error } = query.state;
  return (
    error !== null &&
    data !== undefined &&
    !isUnavailableError(error) &&
    query.isActive()
  );
}

/** The error of a mounted query that still shows its earlier data. */
export function useRefetchError(): Error | null {
  const cache = useQueryClient().getQueryCache();
  const subscribeToCache = useCallback(
    (listener: () => void) =>
      cache.subscribe(notifyManager.batchCalls(listener)),
    [cache],
  );
  return useSyncExternalStore(
    subscribeToCache,
    () => cache.getAll().find(hasFailedRefetch)?.state.error ?? null,
  );
}

export function useRetryRefetches(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      queryClient.refetchQueries({ predicate: hasFailedRefetch }),
  });
}
