import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Card from '@/components/Card';
import MessageButton from '@/components/chat/MessageButton';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { spacing } from '@/style/theme';
import type { SportEvent } from '@contract/events';

function HostCard({ event }: { event: SportEvent }): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const navigation = useNavigation();
  const { host } = event;

  return (
    <Card variant="paper" style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('UserProfile', { userId: host.id })}
        style={styles.profileLink}>
        {!isTextLarge && <Avatar user={host} />}
        <View style={styles.text}>
          <AppText variant="caption" color="muted">
            {event.type === 'sub_available'
              ? t('events.detail.postedBy')
              : t('events.detail.hostedBy')}
          </AppText>
          <AppText variant="bodyStrong">{host.displayName}</AppText>
          <AppText variant="caption" color="muted">
            {t(`labels.role.${host.role}`)}
          </AppText>
        </View>
        <Icon name="chevron-right" size={18} color="muted" />
      </Touchable>
      {!event.isHost && (
        <MessageButton
          variant="icon"
          userId={host.id}
          name={host.displayName}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  profileLink: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});

export default HostCard;
