import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';

import { selectActiveProfileId, useSessionStore } from '@/stores/session';
import { selectQueriesToStore } from '@/utils/cacheSnapshot';
import { hasErrorCode, isUnavailableError } from '@/utils/requestError';
import { DAY_MS, SECOND_MS } from '@contract/time';

/** Increment when the shape of a response changes, to discard stored caches. */
const CACHE_VERSION = '2';
const MAX_CACHE_AGE_MS = 21 * DAY_MS;
const STALE_TIME_MS = 5 * SECOND_MS;
const STORAGE_KEY_PREFIX = 'queryCache:';

interface QueryCache {
  client: QueryClient;
  restoration: Promise<unknown>;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: MAX_CACHE_AGE_MS,
        refetchOnReconnect: 'always',
        retry: (failureCount, error) =>
          failureCount === 0 && hasErrorCode(error, 'offline'),
      },
      // The default mode queues an offline write and replays it on reconnection.
      mutations: { networkMode: 'always' },
    },
  });
}

const cachesByProfileId = new Map<string, QueryCache>();
/** Serves sign-in and onboarding, and is never stored. */
const anonymousClient = createQueryClient();

function isStorableQuery({ state, meta }: Query): boolean {
  return (
    state.data !== undefined &&
    !meta?.isTransient &&
    !isUnavailableError(state.error)
  );
}

function serializeCache(cache: PersistedClient): string {
  const queries = selectQueriesToStore(cache.clientState.queries);
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

function createPersister(profileId: string, client: QueryClient): Persister {
  return createAsyncStoragePersister({
    key: STORAGE_KEY_PREFIX + profileId,
    serialize: serializeCache,
    storage: {
      getItem: key => AsyncStorage.getItem(key),
      removeItem: key => AsyncStorage.removeItem(key),
      async setItem(key, value) {
        // Writes are throttled, so one can arrive after the cache was deleted.
        if (getQueryClient(profileId) === client) {
          await AsyncStorage.setItem(key, value);
        }
      },
    },
  });
}

async function restoreCache(
  profileId: string,
  queryClient: QueryClient,
): Promise<void> {
  const options = {
    queryClient,
    persister: createPersister(profileId, queryClient),
    buster: CACHE_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: isStorableQuery },
  };
  // The library deletes an unreadable cache and rejects. The profile then starts empty.
  await Promise.allSettled([persistQueryClientRestore(options)]);
  await queryClient.invalidateQueries();
  persistQueryClientSubscribe(options);
}

/** Resolves once the stored cache of `profileId` is in memory. */
export async function openQueryCache(profileId: string): Promise<void> {
  let cache = cachesByProfileId.get(profileId);
  if (!cache) {
    const client = createQueryClient();
    cache = { client, restoration: restoreCache(profileId, client) };
    cachesByProfileId.set(profileId, cache);
  }
  await cache.restoration;
}

export function getQueryClient(profileId: string | null): QueryClient {
  const cache = profileId ? cachesByProfileId.get(profileId) : undefined;
  return cache?.client ?? anonymousClient;
}

export function getActiveQueryClient(): QueryClient {
  return getQueryClient(selectActiveProfileId(useSessionStore.getState()));
}

export async function deleteQueryCache(profileId: string): Promise<void> {
  const cache = cachesByProfileId.get(profileId);
  cachesByProfileId.delete(profileId);
  cache?.client.clear();
  await AsyncStorage.removeItem(STORAGE_KEY_PREFIX + profileId);
}

export async function deleteAllQueryCaches(): Promise<void> {
  anonymousClient.clear();
  await Promise.all([...cachesByProfileId.keys()].map(deleteQueryCache));
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter(key => key.startsWith(STORAGE_KEY_PREFIX)),
  );
}
