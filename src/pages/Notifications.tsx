import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import NotificationRow from '@/components/notifications/NotificationRow';
import OfflineBanner from '@/components/OfflineBanner';
import Page from '@/components/Page';
import PagedList from '@/components/PagedList';
import PageHeader from '@/components/PageHeader';
import SectionHeader from '@/components/SectionHeader';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '@/hooks/notifications';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { spacing } from '@/style/theme';
import type { PageProps } from '@/type/navigation';
import {
  MAX_UNREAD_COUNT,
  toPushContent,
  type Notification,
} from '@contract/notifications';

function Notifications({
  navigation,
}: PageProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const query = useNotifications();
  const openNotification = useOpenNotification();
  const earlierIndex =
    query.items.map(({ read }) => read).lastIndexOf(false) + 1;

  const renderItem = ({ item, index }: ListRenderItemInfo<Notification>) => (
    <>
      {index === 0 && earlierIndex > 0 && <UnreadHeader newestId={item.id} />}
      {index === earlierIndex && (
        <SectionHeader
          title={t('notifications.earlier')}
          style={styles.header}
        />
      )}
      <NotificationRow
        notification={item}
        onPress={() => openNotification(toPushContent([item]).data)}
      />
    </>
  );

  return (
    <Page>
      <PageHeader title={t('notifications.title')} />
      <OfflineBanner />
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        contentContainerStyle={styles.list}
        empty={
          <EmptyState
            message={t('notifications.empty')}
            actionLabel={t('notifications.editAlerts')}
            onPressAction={() => navigation.navigate('Settings')}
          />
        }
      />
    </Page>
  );
}

function UnreadHeader({ newestId }: { newestId: string }): ReactElement {
  const { t } = useTranslation();
  const count = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();
  const unreadCount = count < MAX_UNREAD_COUNT ? count : `${count - 1}+`;

  return (
    <SectionHeader
      title={t('notifications.new')}
      caption={
        count > 0 ? t('notifications.unreadCount', { unreadCount }) : undefined
      }
      trailing={
        <Button
          variant="link"
          isCompact
          label={t('notifications.markAllRead')}
          isDisabled={markRead.isPending}
          onPress={() => markRead.mutate({ throughId: newestId })}
        />
      }
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  header: { marginTop: spacing.xs },
});

export default Notifications;
