import { useMemo } from 'react';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page } from '@contract/common';

type Cursor = string | undefined;

/** The shape of a paged query's data in the cache. */
export type PagedData<Item> = InfiniteData<Page<Item>, Cursor>;

type PagedQueryOptions<Item> = Omit<
  UseInfiniteQueryOptions<Page<Item>, Error, PagedData<Item>, QueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam'
> & {
  fetchPage(cursor: Cursor, signal: AbortSignal): Promise<Page<Item>>;
};

export type PagedQuery<Item> = UseInfiniteQueryResult<PagedData<Item>> & {
  items: Item[];
};

export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );
  return { ...query, items };
}

/** For a list's `onEndReached`. After a failed page it waits for the user's retry. */
export async function loadNextPage<Item>(
  query: PagedQuery<Item>,
): Promise<void> {
  // A refetch that is in flight would discard the new page, so it finishes first.
  if (query.isRefetching) {
    await query.refetch({ cancelRefetch: false });
  }
  if (query.hasNextPage && !query.isFetchNextPageError) {
    await query.fetchNextPage({ cancelRefetch: false });
  }
}
