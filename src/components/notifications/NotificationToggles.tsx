import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ListRow from '@/components/ListRow';
import Toggle from '@/components/Toggle';
import { useNotificationPermission } from '@/hooks/notifications';
import { useOwnUser, useUpdateOwnUser } from '@/hooks/users';
import { spacing } from '@/style/theme';
import { NOTIFICATION_TOPICS, type NotificationTopic } from '@contract/enums';

function NotificationToggles(): ReactElement | null {
  const { t } = useTranslation();
  const { data: user } = useOwnUser();
  const { mutate: updateUser, isPending, variables } = useUpdateOwnUser();
  const { isMissing, requestPermission } = useNotificationPermission();
  if (!user) {
    return null;
  }
  const { mutedTopics, mailUrgent, mailNearby } = {
    ...user,
    ...(isPending && variables),
  };

  const onChangeTopic = (topic: NotificationTopic, isEnabled: boolean) => {
    const otherTopics = mutedTopics.filter(muted => muted !== topic);
    updateUser({
      mutedTopics: isEnabled ? otherTopics : [...otherTopics, topic],
    });
  };

  return (
    <View>
      {isMissing && (
        <ListRow
          variant="card"
          icon="bell-off"
          title={t('notifications.permission.title')}
          subtitle={t('notifications.permission.subtitle')}
          onPress={requestPermission}
          style={styles.permission}
        />
      )}
      {NOTIFICATION_TOPICS.map(topic => (
        <Toggle
          key={topic}
          hasDivider
          label={t(`notifications.topics.${topic}`)}
          value={!mutedTopics.includes(topic)}
          onChange={isEnabled => onChangeTopic(topic, isEnabled)}
        />
      ))}
      {/* Mail goes to the account's address, so only its holder has these. */}
      {user.managerId === null && (
        <>
          <Toggle
            hasDivider
            label={t('notifications.mail.urgent')}
            hint={t('notifications.mail.urgentHint')}
            value={mailUrgent}
            onChange={value => updateUser({ mailUrgent: value })}
          />
          <Toggle
            label={t('notifications.mail.nearby')}
            hint={t('notifications.mail.nearbyHint')}
            value={mailNearby}
            onChange={value => updateUser({ mailNearby: value })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  permission: { marginVertical: spacing.sm },
});

export default NotificationToggles;
