import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import EmailField from '@/components/EmailField';
import Sheet, { type SheetControlProps } from '@/components/Sheet';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/utils/toast';
import { newFamilyInvitationSchema } from '@contract/family';

interface InvitationFormProps {
  explanation: string;
  emailLabel: string;
  onSend: (email: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the address to which a guardian invitation or a handover is mailed. */
function InvitationSheet({
  title,
  isOpen,
  ...formProps
}: InvitationFormProps & SheetControlProps & { title: string }): ReactElement {
  return (
    <Sheet title={title} isOpen={isOpen} onClose={formProps.onClose}>
      <InvitationForm {...formProps} />
    </Sheet>
  );
}

function InvitationForm({
  explanation,
  emailLabel,
  onSend,
  onClose,
}: InvitationFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: newFamilyInvitationSchema,
    initialValues: { email: '' },
    async onSubmit({ email }) {
      await onSend(email);
      onClose();
      showToast(t('family.invitation.sent'));
    },
  });
  return (
    <>
      <AppText>{explanation}</AppText>
      <EmailField
        {...form.getTextProps('email')}
        error={form.errors.email ?? form.formError}
        label={emailLabel}
        onSubmitEditing={form.submit}
      />
      <Button
        label={t('family.invitation.send')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

export default InvitationSheet;
