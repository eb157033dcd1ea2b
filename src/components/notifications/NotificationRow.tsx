import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/assets/svg';
import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { colors, radii, spacing } from '@/style/theme';
import { formatElapsedTime } from '@/utils/dates';
import { EVENT_TYPE_ICONS } from '@/utils/options';
import type { Notification, NotificationKind } from '@contract/notifications';

const LEADING_SIZE = 44;
const MAX_ANNOUNCEMENT_LINES = 4;

/** Other kinds show the avatar of whoever caused them. */
const ICONS_BY_KIND: Partial<Record<NotificationKind, IconName>> = {
  nearby_event: 'map-pin',
  cancelled: 'calendar-x',
  updated: 'calendar-sync',
  removed: 'user-minus',
  promoted: 'user-check',
  announcement: 'megaphone',
  reminder: 'clock',
};

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const { kind, title, body, detail, read, childName } = notification;
  const elapsedTime = formatElapsedTime(notification.createdAt);
  const childLabel =
    childName && t('notifications.forChild', { name: childName });

  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, !read && styles.unreadRow]}>
      <View
        role="img"
        aria-hidden={read}
        aria-label={read ? undefined : t('notifications.unread')}>
        <NotificationIcon notification={notification} />
      </View>
      <View style={[styles.text, read && styles.divider]}>
        {childLabel ? (
          <AppText variant="captionStrong" color="deepGreen">
            {childLabel}
          </AppText>
        ) : null}
        <View style={isTextLarge ? styles.stackedTitle : styles.titleRow}>
          <AppText variant="bodyStrong" style={!isTextLarge && styles.title}>
            {title}
          </AppText>
          <View style={styles.time}>
            <AppText variant="caption" color="muted">
              {elapsedTime}
            </AppText>
            {!read && <View style={styles.unreadDot} />}
          </View>
        </View>
        <AppText variant="small" color={detail ? 'ink' : 'muted'}>
          {body}
        </AppText>
        {detail ? (
          <AppText
            variant="caption"
            color="muted"
            numberOfLines={
              kind === 'announcement' ? MAX_ANNOUNCEMENT_LINES : undefined
            }>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

function NotificationIcon({
  notification,
}: Pick<NotificationRowProps, 'notification'>): ReactElement {
  const { kind, actor, eventType, read } = notification;
  const icon =
    kind === 'nearby_event' && eventType
      ? EVENT_TYPE_ICONS[eventType]
      : ICONS_BY_KIND[kind];
  if (!icon && actor) {
    return <Avatar user={actor} size={LEADING_SIZE} />;
  }
  const isUrgent = kind === 'cancelled';
  const unreadColor = isUrgent ? 'white' : 'ink';
  return (
    <View
      style={[
        styles.tile,
        !read && (isUrgent ? styles.urgentTile : styles.unreadTile),
      ]}>
      <Icon
        name={icon ?? 'user-round'}
        color={read ? 'deepGreen' : unreadColor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  unreadRow: {
    marginVertical: spacing.xs,
    borderRadius: radii.row,
    backgroundColor: colors.tint,
  },
  text: { flex: 1, paddingVertical: 10 },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stackedTitle: { flexDirection: 'column-reverse' },
  title: { flex: 1 },
  time: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: 3 },
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.deepGreen,
  },
  tile: {
    width: LEADING_SIZE,
    height: LEADING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  unreadTile: { backgroundColor: colors.grass },
  urgentTile: { backgroundColor: colors.red },
});

export default NotificationRow;
