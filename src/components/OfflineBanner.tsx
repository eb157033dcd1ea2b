import type { ReactElement } from 'react';
import { useIsFocused } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import RetryBanner from '@/components/RetryBanner';
import {
  useLastSavedAt,
  useReconnect,
  useRefetchError,
  useRetryRefetches,
} from '@/hooks/connectivity';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/style/theme';
import {
  formatDate,
  formatTime,
  getDaysFromToday,
  toDeviceLocal,
} from '@/utils/dates';
import { getErrorMessage } from '@/utils/requestError';

interface OfflineBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Says why cached data is on screen: the server is unreachable, or a refetch failed. One for each page. */
function OfflineBanner({ style }: OfflineBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const Message = isOnline ? RefetchErrorMessage : OfflineMessage;
  return isFocused ? <Message style={[styles.banner, style]} /> : null;
}

function OfflineMessage({ style }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  const savedAt = useLastSavedAt();
  const reconnect = useReconnect();
  return (
    <RetryBanner
      icon="wifi-off"
      title={t('app.offline.title')}
      message={describeSavedData(t, savedAt)}
      isRetrying={reconnect.isPending}
      onRetry={reconnect.mutate}
      style={style}
    />
  );
}

function RefetchErrorMessage({
  style,
}: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const error = useRefetchError();
  const retry = useRetryRefetches();
  return (
    error && (
      <RetryBanner
        icon="triangle-alert"
        title={t('app.refreshFailed')}
        message={getErrorMessage(error)}
        isRetrying={retry.isPending}
        onRetry={retry.mutate}
        style={style}
      />
    )
  );
}

function describeSavedData(t: TFunction, savedAt: number | null): string {
  if (savedAt === null) {
    return t('app.offline.reconnecting');
  }
  const local = toDeviceLocal(savedAt);
  return getDaysFromToday(local) === 0
    ? t('app.offline.savedAt', { time: formatTime(local) })
    : t('app.offline.savedOn', { date: formatDate(local) });
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});

export default OfflineBanner;
