import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import { useSignOut } from '@/hooks/account';
import { useConfirmDiscard } from '@/hooks/useConfirm';

function ChangeEmailButton({
  hasChanges = false,
}: {
  hasChanges?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const confirmDiscard = useConfirmDiscard();

  const onPress = async () => {
    if (!hasChanges || (await confirmDiscard())) {
      signOut.mutate({ allDevices: false });
    }
  };

  return (
    <Button
      variant="link"
      isCompact
      label={t('onboarding.useAnotherEmail')}
      isLoading={signOut.isPending}
      onPress={onPress}
    />
  );
}

export default ChangeEmailButton;
