import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ActionSheet, { type SheetAction } from '@/components/ActionSheet';
import ReportSheet from '@/components/safety/ReportSheet';
import type { SheetControlProps } from '@/components/Sheet';
import { useDevice } from '@/hooks/useDevice';
import type { ThreadMessage } from '@/type/chat';
import { showToast } from '@/utils/toast';

interface MessageMenuProps extends SheetControlProps {
  message: ThreadMessage;
}

function MessageMenu({
  message,
  ...sheetProps
}: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const [isReporting, setIsReporting] = useState(false);

  const copyAction: SheetAction = {
    label: t('chat.thread.copy'),
    icon: 'copy',
    async onPress() {
      await clipboard.copyText(message.text);
      showToast(t('chat.thread.copied'));
    },
  };
  const reportAction: SheetAction = {
    label: t('safety.report.title.message'),
    icon: 'flag',
    isDestructive: true,
    onPress: () => setIsReporting(true),
  };

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={t('chat.thread.options')}
        actions={
          message.status === 'received'
            ? [copyAction, reportAction]
            : [copyAction]
        }
      />
      <ReportSheet
        targetKind="message"
        targetId={message.id}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}

export default MessageMenu;
