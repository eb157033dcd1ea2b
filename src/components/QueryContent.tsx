import type { ReactNode } from 'react';
import type { UseQueryResult } from '@tanstack/react-query';

import QueryFallback from '@/components/QueryFallback';
import { isUnavailableError } from '@/utils/requestError';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'> & {
    data: Data | undefined;
  };
  /** For a section of a page. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading, error or offline state. */
function QueryContent<Data>({
  query,
  isCompact,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data === undefined || isUnavailableError(query.error)) {
    return <QueryFallback query={query} isCompact={isCompact} />;
  }
  return children(query.data);
}

export default QueryContent;
