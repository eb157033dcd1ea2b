import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Dialog from '@/components/Dialog';
import ScopeField from '@/components/events/ScopeField';
import FieldRow from '@/components/FieldRow';
import type { EventScope } from '@contract/eventRequests';
import type { EventDetail } from '@contract/events';

interface ScopeDialogProps {
  event: EventDetail;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isOpen: boolean;
  onClose: () => void;
  onConfirm: (scope: EventScope) => void;
}

/** Confirms a host's action, and asks which dates of a series it covers. */
function ScopeDialog({
  event,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isOpen,
  onClose,
  onConfirm,
}: ScopeDialogProps): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<EventScope>('date');

  const onPressConfirm = () => {
    onClose();
    onConfirm(scope);
  };

  return (
    <Dialog
      title={title}
      isOpen={isOpen}
      onClose={onClose}
      actions={
        <FieldRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onClose}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onPressConfirm}
          />
        </FieldRow>
      }>
      <AppText>{message}</AppText>
      <ScopeField event={event} value={scope} onChange={setScope} />
    </Dialog>
  );
}

export default ScopeDialog;
