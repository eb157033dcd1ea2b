import type { DehydratedState, InfiniteData } from '@tanstack/react-query';

/** Android's AsyncStorage holds 2 MB in a row and 6 MB in all, shared by a family's profiles. */
export const MAX_SNAPSHOT_LENGTH = 600_000;
export const MAX_STORED_PAGES = 3;

type StoredQuery = DehydratedState['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGES),
  };
}

/** Stores the last good data without the failure of a later refetch. */
function compactQuery(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Keeps the most recently updated `queries` whose JSON fits `MAX_SNAPSHOT_LENGTH`. */
export function selectQueriesToStore(queries: StoredQuery[]): StoredQuery[] {
  const newestFirst = queries
    .map(compactQuery)
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
  const selectedQueries: StoredQuery[] = [];
  let remainingLength = MAX_SNAPSHOT_LENGTH;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      selectedQueries.push(query);
      remainingLength -= length;
    }
  }
  return selectedQueries;
}
