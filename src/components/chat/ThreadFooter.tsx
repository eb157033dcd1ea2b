import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import ActionBar from '@/components/ActionBar';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Composer from '@/components/chat/Composer';
import Notice from '@/components/Notice';
import { useAnswerMessageRequest, useOpenConversation } from '@/hooks/chat';
import { useSwitchProfile } from '@/hooks/family';
import { useConfirm } from '@/hooks/useConfirm';
import { colors, spacing } from '@/style/theme';
import type { Conversation } from '@contract/chat';

interface ThreadFooterProps {
  conversation: Conversation;
}

/** The composer, or the reason that the viewer cannot write and what they can do about it. */
function ThreadFooter({ conversation }: ThreadFooterProps): ReactElement {
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="always"
      style={styles.footer}>
      <ActionBar>
        <FooterContent conversation={conversation} />
      </ActionBar>
    </ScrollView>
  );
}

function FooterContent({ conversation }: ThreadFooterProps): ReactElement {
  const { t } = useTranslation();
  const { id, owner, other, request, viewerRole } = conversation;

  if (request === 'received') {
    return <ReceivedRequest conversation={conversation} />;
  }
  if (viewerRole === 'guardian') {
    return (
      <Notice text={t('chat.guardian.readOnly', { name: owner.displayName })} />
    );
  }
  if (request === 'sent') {
    return (
      <Notice
        icon="hourglass"
        text={t('chat.request.sent', { name: other.displayName })}
      />
    );
  }
  if (viewerRole === 'manager') {
    return <ReplyAsChildButton conversation={conversation} />;
  }
  if (request === 'required') {
    return <RequiredRequest conversation={conversation} />;
  }
  return (
    <>
      {conversation.sendingExtendsCircle && (
        <AppText variant="caption" color="muted">
          {t('chat.composer.extendsCircle', { name: other.displayName })}
        </AppText>
      )}
      <Composer conversationId={id} />
    </>
  );
}

function ReceivedRequest({ conversation }: ThreadFooterProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const {
    mutate: answerRequest,
    isPending,
    variables: answer,
  } = useAnswerMessageRequest(conversation.id);
  const audience = conversation.viewerRole === 'member' ? 'minor' : 'guardian';
  const names = {
    name: conversation.other.displayName,
    minorName: conversation.owner.displayName,
  };

  const onPressDecline = async () => {
    const isConfirmed = await confirm({
      title: t('chat.request.declineTitle'),
      message: t('chat.request.declineMessage', names),
      confirmLabel: t('chat.request.decline'),
      isDestructive: true,
    });
    if (isConfirmed) {
      answerRequest('decline');
    }
  };

  return (
    <>
      <AppText role="heading" aria-level={2} variant="heading">
        {t(`chat.request.title.${audience}`, names)}
      </AppText>
      <AppText variant="small">
        {t(`chat.request.explanation.${audience}`, names)}
      </AppText>
      <View style={styles.answers}>
        <Button
          label={t('chat.request.decline')}
          variant="secondary"
          isLoading={isPending && answer === 'decline'}
          onPress={onPressDecline}
          style={styles.answer}
        />
        <Button
          label={t('chat.request.accept')}
          isLoading={isPending && answer === 'accept'}
          onPress={() => answerRequest('accept')}
          style={styles.answer}
        />
      </View>
    </>
  );
}

function RequiredRequest({
  conversation: { other },
}: ThreadFooterProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: openConversation, isPending } = useOpenConversation();
  return (
    <>
      <Notice
        icon="shield"
        text={t('chat.request.required', { name: other.displayName })}
      />
      <Button
        label={t('chat.request.send')}
        isLoading={isPending}
        onPress={() => openConversation(other.id)}
      />
    </>
  );
}

function ReplyAsChildButton({
  conversation: { owner },
}: ThreadFooterProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: switchProfile, isPending } = useSwitchProfile();
  return (
    <Button
      icon="arrow-left-right"
      label={t('chat.guardian.replyAs', { name: owner.displayName })}
      isLoading={isPending}
      onPress={() => switchProfile(owner.id)}
    />
  );
}

const styles = StyleSheet.create({
  // Scrolls only when large text makes it taller than this.
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '70%',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  answer: { flexGrow: 1 },
});

export default ThreadFooter;
