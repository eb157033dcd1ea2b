import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ActionSheet from '@/components/ActionSheet';
import IconButton from '@/components/IconButton';
import ReportSheet from '@/components/safety/ReportSheet';
import { useBlockUser } from '@/hooks/safety';
import { useConfirm } from '@/hooks/useConfirm';
import type { ColorName } from '@/style/theme';

interface SafetyMenuProps {
  userId: string;
  name: string;
  color?: ColorName;
  /** Shown under the Report action. */
  reportHint?: string;
}

function SafetyMenu({
  userId,
  name,
  color,
  reportHint,
}: SafetyMenuProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate: blockUser } = useBlockUser();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReporting, setIsReporting] = useState(false);

  const onPressBlock = async () => {
    const isConfirmed = await confirm({
      title: t('safety.block.title', { name }),
      message: t('safety.block.message'),
      confirmLabel: t('safety.block.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      blockUser(userId);
    }
  };

  return (
    <>
      <IconButton
        icon="ellipsis"
        color={color}
        label={t('safety.menu')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        title={name}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: t('safety.report.title.profile'),
            description: reportHint,
            icon: 'flag',
            onPress: () => setIsReporting(true),
          },
          {
            label: t('safety.block.action'),
            icon: 'ban',
            isDestructive: true,
            onPress: onPressBlock,
          },
        ]}
      />
      <ReportSheet
        targetKind="profile"
        targetId={userId}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}

export default SafetyMenu;
