import type { ReactElement } from 'react';

import type { Refusal } from '../http/errorResponse';
import { usePage } from './pageContext';
import PageLayout from './PageLayout';

export default function ErrorPage({ status, body }: Refusal): ReactElement {
  const { t } = usePage();
  const isNotFound = status === 404;
  return (
    <PageLayout
      title={t(isNotFound ? 'pages.error.notFoundTitle' : 'pages.error.title')}>
      <p className="note">
        {isNotFound ? t('pages.error.notFound') : body.message}
      </p>
    </PageLayout>
  );
}
