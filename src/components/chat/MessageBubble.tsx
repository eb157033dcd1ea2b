import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import DeliveryIcon from '@/components/chat/DeliveryIcon';
import Touchable from '@/components/Touchable';
import { useRetryMessage } from '@/hooks/thread';
import { useConfirm } from '@/hooks/useConfirm';
import { removeUnsentMessage } from '@/stores/chat';
import { colors, radii, sizes, spacing } from '@/style/theme';
import type { ThreadMessage, ThreadRow } from '@/type/chat';
import { formatRelativeDay, formatTime, toDeviceLocal } from '@/utils/dates';

interface MessageBubbleProps extends ThreadRow {
  senderName: string;
  onOpenMenu: (message: ThreadMessage) => void;
}

function MessageBubble({
  startsDay,
  endsGroup,
  senderName,
  onOpenMenu,
  ...message
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { status, sentAt } = message;
  const isRemoved = message.text === '';
  const text = isRemoved ? t('chat.thread.removed') : message.text;

  return (
    <View style={endsGroup ? styles.groupEnd : styles.row}>
      {startsDay && <DaySeparator sentAt={sentAt} />}
      <Touchable
        aria-label={`${senderName}: ${text}`}
        accessibilityActions={[
          { name: 'activate', label: t('chat.thread.options') },
        ]}
        disabled={isRemoved}
        onAccessibilityAction={() => onOpenMenu(message)}
        onLongPress={() => onOpenMenu(message)}
        style={[
          styles.bubble,
          status === 'received' ? styles.received : styles.own,
          status === 'failed' && styles.failed,
          isRemoved && styles.removed,
        ]}>
        <AppText color={isRemoved ? 'muted' : 'ink'}>{text}</AppText>
      </Touchable>
      {status === 'failed' ? (
        <FailureLine {...message} />
      ) : (
        endsGroup && <StatusLine {...message} />
      )}
    </View>
  );
}

function DaySeparator({ sentAt }: { sentAt: string }): ReactElement {
  return (
    <View style={styles.day}>
      <View style={styles.dayRule} />
      <AppText role="heading" aria-level={2} variant="hand" color="muted">
        {formatRelativeDay(toDeviceLocal(sentAt))}
      </AppText>
      <View style={styles.dayRule} />
    </View>
  );
}

function StatusLine({ status, sentAt }: ThreadMessage): ReactElement {
  const { t } = useTranslation();
  const isOwn = status !== 'received';
  const time = formatTime(toDeviceLocal(sentAt));
  return (
    <View accessible style={[styles.statusLine, isOwn && styles.ownLine]}>
      <AppText variant="caption" color="muted">
        {isOwn ? `${time} ·` : time}
      </AppText>
      <DeliveryIcon status={status} />
      {isOwn && (
        <AppText
          variant="captionStrong"
          color={status === 'read' ? 'deepGreen' : 'muted'}>
          {t(`chat.status.${status}`)}
        </AppText>
      )}
    </View>
  );
}

function FailureLine({ id: clientId, error }: ThreadMessage): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const retryMessage = useRetryMessage();

  const onPressDelete = async () => {
    const isConfirmed = await confirm({
      title: t('chat.thread.deleteUnsent.title'),
      message: t('chat.thread.deleteUnsent.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeUnsentMessage(clientId);
    }
  };

  return (
    <View style={[styles.statusLine, styles.ownLine]}>
      <View accessible role="alert" style={styles.failure}>
        <DeliveryIcon status="failed" />
        <AppText variant="captionStrong" color="red" style={styles.failureText}>
          {error ?? t('chat.status.failed')}
        </AppText>
      </View>
      <Button
        label={t('common.delete')}
        variant="dangerLink"
        isCompact
        onPress={onPressDelete}
      />
      <Button
        label={t('common.retry')}
        icon="refresh-cw"
        variant="tint"
        isCompact
        onPress={() => retryMessage(clientId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 6 },
  groupEnd: { paddingBottom: spacing.md },
  bubble: {
    maxWidth: '80%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radii.input,
    backgroundColor: colors.field,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radii.input,
    backgroundColor: colors.card,
  },
  failed: { backgroundColor: colors.urgent },
  removed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.rule,
    backgroundColor: colors.white,
  },
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
  dayRule: { flex: 1, height: 1, backgroundColor: colors.divider },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: 2,
  },
  ownLine: { justifyContent: 'flex-end' },
  failure: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: spacing.sm,
  },
  failureText: { flexShrink: 1 },
});

export default memo(MessageBubble);
