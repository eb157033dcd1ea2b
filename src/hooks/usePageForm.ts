import { useTranslation } from 'react-i18next';

import { useClosePage } from '@/hooks/useClosePage';
import { useDiscardGuard } from '@/hooks/useConfirm';
import {
  useSchemaForm,
  type SchemaForm,
  type SchemaFormOptions,
} from '@/hooks/useSchemaForm';
import { showToast } from '@/utils/toast';

/** A form that fills a page. It asks before changes are discarded, and closes the page once `onSubmit` resolves. */
export function usePageForm<Values extends object, Output>(
  options: SchemaFormOptions<Values, Output> & { successMessage?: string },
): SchemaForm<Values> {
  const { t } = useTranslation();
  const closePage = useClosePage();
  const form = useSchemaForm({
    ...options,
    async onSubmit(output, values) {
      await options.onSubmit(output, values);
      showToast(options.successMessage ?? t('people.saved'), 'success');
      allowLeaving();
      closePage();
    },
  });
  const allowLeaving = useDiscardGuard(form.isDirty);
  return form;
}
