import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/EmptyState';

interface ErrorStateProps {
  message?: string;
  onRetry?: () => void;
  isOffline?: boolean;
  isCompact?: boolean;
}

function ErrorState({
  message,
  onRetry,
  isOffline = false,
  isCompact,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'triangle-alert'}
      message={message ?? t('app.errors.unexpected')}
      actionLabel={t('common.retry')}
      onPressAction={onRetry}
      isCompact={isCompact}
    />
  );
}

export default ErrorState;
