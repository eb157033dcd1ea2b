import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button, { type ButtonVariant } from '@/components/Button';
import { useExportAccount } from '@/hooks/account';

function ExportDataButton({
  variant,
}: {
  variant: ButtonVariant;
}): ReactElement {
  const { t } = useTranslation();
  const exportAccount = useExportAccount();
  return (
    <Button
      variant={variant}
      icon="download"
      label={t('account.export.submit')}
      isLoading={exportAccount.isPending}
      onPress={exportAccount.mutate}
    />
  );
}

export default ExportDataButton;
