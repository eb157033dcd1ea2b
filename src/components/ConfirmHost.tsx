import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Dialog from '@/components/Dialog';
import FieldRow from '@/components/FieldRow';
import { useConfirmationStore } from '@/stores/confirmation';

/** Shows the question that `useConfirm` asks. Mounted once, at the root. */
function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const { pending, answerConfirmation } = useConfirmationStore();

  if (!pending) {
    return null;
  }
  return (
    <Dialog
      title={pending.title}
      isOpen
      onClose={() => answerConfirmation(false)}
      actions={
        <FieldRow>
          <Button
            variant="secondary"
            label={pending.cancelLabel ?? t('common.cancel')}
            onPress={() => answerConfirmation(false)}
          />
          <Button
            variant={pending.isDestructive ? 'danger' : 'primary'}
            label={pending.confirmLabel}
            onPress={() => answerConfirmation(true)}
          />
        </FieldRow>
      }>
      {pending.message ? <AppText>{pending.message}</AppText> : null}
    </Dialog>
  );
}

export default ConfirmHost;
