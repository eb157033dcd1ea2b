import type { ReactElement } from 'react';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import ErrorState from '@/components/ErrorState';
import LoadingState from '@/components/LoadingState';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage, isUnavailableError } from '@/utils/requestError';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'>;
  isCompact?: boolean;
}

/** The offline, error or loading state of a query that has no data to show. */
function QueryFallback({ query, isCompact }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isUnavailableError(query.error)) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        isCompact={isCompact}
      />
    );
  }
  if (!isOnline) {
    return (
      <ErrorState
        isOffline
        message={t('app.offline.nothingSaved')}
        isCompact={isCompact}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
        isCompact={isCompact}
      />
    );
  }
  return <LoadingState isCompact={isCompact} />;
}

export default QueryFallback;
