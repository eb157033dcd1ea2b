import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '@/components/IconButton';
import { useUnreadNotificationCount } from '@/hooks/notifications';

function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <IconButton
      icon="bell"
      variant="filled"
      label={
        unreadCount > 0
          ? t('notifications.bellUnread', { unreadCount })
          : t('notifications.title')
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

export default NotificationBell;
