import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Badge from '@/components/Badge';
import DeliveryIcon from '@/components/chat/DeliveryIcon';
import Touchable from '@/components/Touchable';
import { colors, fonts, personalColors, spacing } from '@/style/theme';
import { formatTimestamp } from '@/utils/dates';
import { getMessageStatus } from '@/utils/threadRows';
import type { Conversation } from '@contract/chat';

const AVATAR_SIZE = 52;

function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, owner, other, lastMessage, request, viewerRole } = conversation;
  const badgeCount = viewerRole === 'guardian' ? 0 : conversation.unreadCount;
  const isHighlighted = badgeCount > 0 || request === 'received';
  const role = t(`labels.role.${other.role}`);
  const time = formatTimestamp(conversation.activeAt);
  const preview = getPreview(t, conversation);
  const ownerLabel =
    viewerRole === 'manager' &&
    t('chat.list.forChild', { name: owner.displayName });
  const unreadLabel =
    badgeCount > 0 && t('chat.list.unread', { unreadCount: badgeCount });

  return (
    <Touchable
      aria-label={[
        other.displayName,
        role,
        ownerLabel,
        unreadLabel,
        preview,
        time,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Thread', { conversationId: id })}
      style={styles.row}>
      <Avatar user={other} size={AVATAR_SIZE} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <AppText
            variant="bodyStrong"
            numberOfLines={1}
            style={[styles.name, isHighlighted && styles.unreadName]}>
            {other.displayName}
            <AppText variant="caption" color="muted">{`  ${role}`}</AppText>
          </AppText>
          <AppText
            variant={isHighlighted ? 'captionStrong' : 'caption'}
            color={isHighlighted ? 'deepGreen' : 'muted'}>
            {time}
          </AppText>
        </View>
        {ownerLabel && (
          <AppText
            variant="captionStrong"
            numberOfLines={1}
            style={{ color: personalColors[owner.color] }}>
            {ownerLabel}
          </AppText>
        )}
        <View style={styles.previewLine}>
          {lastMessage && !request && (
            <DeliveryIcon
              status={getMessageStatus(lastMessage, conversation)}
            />
          )}
          <AppText
            variant={isHighlighted ? 'label' : 'small'}
            color={isHighlighted ? 'ink' : 'muted'}
            numberOfLines={1}
            style={styles.preview}>
            {preview}
          </AppText>
          <Badge
            count={isHighlighted ? Math.max(badgeCount, 1) : 0}
            color="grass"
          />
        </View>
      </View>
    </Touchable>
  );
}

function getPreview(
  t: TFunction,
  { request, lastMessage }: Conversation,
): string {
  if (request === 'received' || request === 'sent') {
    return t(`chat.list.request.${request}`);
  }
  if (!lastMessage) {
    return t('chat.list.noMessages');
  }
  return lastMessage.text.replace(/\s+/g, ' ') || t('chat.thread.removed');
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  content: {
    flex: 1,
    minHeight: 80,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
  unreadName: { fontFamily: fonts.bold },
  previewLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  preview: { flex: 1 },
});

export default memo(ConversationRow);
