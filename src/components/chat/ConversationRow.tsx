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
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { colors, fonts, personalColors, spacing } from '@/style/theme';
import { formatTimestamp } from '@/utils/dates';
import { getMessageStatus } from '@/utils/threadRows';
import type { Conversation } from '@contract/chat';
import { joinDetails } from '@contract/formatting';

const AVATAR_SIZE = 52;
const EN_SPACE = '\u2002';

function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const navigation = useNavigation();
  const { id, owner, other, lastMessage, request, viewerRole } = conversation;
  const unreadCount = request === 'received' ? 1 : conversation.unreadCount;
  const isHighlighted = unreadCount > 0;
  const lineCount = isTextLarge ? 2 : 1;
  const role = t(`labels.role.${other.role}`);
  const time = formatTimestamp(conversation.activeAt);
  const preview = getPreview(t, conversation);
  const ownerLabel =
    viewerRole === 'manager' &&
    t('chat.list.forChild', { name: owner.displayName });

  return (
    <Touchable
      onPress={() => navigation.navigate('Thread', { conversationId: id })}
      style={styles.row}>
      <Avatar user={other} size={AVATAR_SIZE} />
      <View style={styles.content}>
        <View style={!isTextLarge && styles.heading}>
          <AppText
            variant="bodyStrong"
            numberOfLines={lineCount}
            style={[
              !isTextLarge && styles.name,
              isHighlighted && styles.unreadName,
            ]}>
            {other.displayName}
            {!isTextLarge && (
              <AppText variant="caption" color="muted">
                {EN_SPACE + role}
              </AppText>
            )}
          </AppText>
          <AppText
            variant={isHighlighted ? 'captionStrong' : 'caption'}
            color={isHighlighted ? 'deepGreen' : 'muted'}>
            {joinDetails([isTextLarge && role, time])}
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
            numberOfLines={lineCount}
            style={styles.preview}>
            {preview}
          </AppText>
          {isHighlighted && (
            <View
              role="img"
              aria-label={t('chat.list.unread', { unreadCount })}>
              <Badge count={unreadCount} color="grass" />
            </View>
          )}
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
