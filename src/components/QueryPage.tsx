import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';
import QueryContent from '@/components/QueryContent';
import { isUnavailableError } from '@/utils/requestError';

interface QueryPageProps<Data> {
  /** Title of the page that holds the loading, error and offline states. */
  title: string;
  query: UseQueryResult<Data>;
  /** Renders a whole page, with its own header. */
  children: (data: Data) => ReactElement;
}

function QueryPage<Data>({
  title,
  query,
  children,
}: QueryPageProps<Data>): ReactElement {
  if (query.data !== undefined && !isUnavailableError(query.error)) {
    return children(query.data);
  }
  return (
    <Page>
      <PageHeader title={title} />
      <OfflineBanner />
      <QueryContent query={query}>{children}</QueryContent>
    </Page>
  );
}

export default QueryPage;
