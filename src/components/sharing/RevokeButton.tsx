import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import { useConfirm } from '@/hooks/useConfirm';

interface RevokeButtonProps {
  /** Says what stops working. */
  warning: string;
  isRevoking: boolean;
  onConfirm: () => void;
}

function RevokeButton({
  warning,
  isRevoking,
  onConfirm,
}: RevokeButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const onPress = async () => {
    const isConfirmed = await confirm({
      title: t('sharing.revoke.title'),
      message: warning,
      confirmLabel: t('sharing.revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onConfirm();
    }
  };
  return (
    <Button
      variant="dangerLink"
      icon="eye-off"
      label={t('sharing.revoke.action')}
      isLoading={isRevoking}
      onPress={onPress}
    />
  );
}

export default RevokeButton;
