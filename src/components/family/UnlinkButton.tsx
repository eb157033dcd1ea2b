import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import { useUnlinkFamilyMember } from '@/hooks/familyChanges';
import { useConfirm } from '@/hooks/useConfirm';
import { showToast } from '@/utils/toast';
import type { UserSummary } from '@contract/common';

interface UnlinkButtonProps {
  person: UserSummary;
  /** The consequences, shown in the confirmation. */
  message: string;
  isCompact?: boolean;
  onUnlinked?: () => void;
}

function UnlinkButton({
  person,
  message,
  isCompact,
  onUnlinked,
}: UnlinkButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const unlink = useUnlinkFamilyMember(person.id);
  const label = t('family.unlink.label');

  const onPress = async () => {
    const title = t('family.unlink.title', { name: person.displayName });
    if (
      await confirm({
        title,
        message,
        confirmLabel: label,
        isDestructive: true,
      })
    ) {
      unlink.mutate(undefined, {
        onSuccess() {
          showToast(t('family.unlink.done'));
          onUnlinked?.();
        },
      });
    }
  };

  return (
    <Button
      variant="dangerLink"
      icon="user-minus"
      isCompact={isCompact}
      label={label}
      isLoading={unlink.isPending}
      onPress={onPress}
    />
  );
}

export default UnlinkButton;
