import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import type { PagedQuery } from '@/hooks/usePagedQuery';

/** Pages a short list that is nested in another scroll view. */
function ShowMoreButton<Item>({
  query,
}: {
  query: PagedQuery<Item>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      isCompact
      variant="link"
      label={t('hosting.showMore')}
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}

export default ShowMoreButton;
