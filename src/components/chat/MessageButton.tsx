import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import { useOpenConversation } from '@/hooks/chat';

interface MessageButtonProps {
  userId: string;
  name: string;
  variant?: 'primary' | 'secondary' | 'icon';
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

function MessageButton({
  userId,
  name,
  variant = 'secondary',
  isCompact,
  style,
}: MessageButtonProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: openConversation, isPending } = useOpenConversation();
  const accessibleName = t('chat.messagePerson', { name });
  const onPress = () => openConversation(userId);

  return variant === 'icon' ? (
    <IconButton
      icon="message-circle"
      variant="outlined"
      label={accessibleName}
      isDisabled={isPending}
      onPress={onPress}
      style={style}
    />
  ) : (
    <Button
      icon="message-circle"
      variant={variant}
      label={t('chat.message')}
      aria-label={accessibleName}
      isCompact={isCompact}
      isLoading={isPending}
      onPress={onPress}
      style={style}
    />
  );
}

export default MessageButton;
