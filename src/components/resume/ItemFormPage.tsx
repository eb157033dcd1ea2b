import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GenericSchema } from 'valibot';

import ErrorState from '@/components/ErrorState';
import FormPage from '@/components/FormPage';
import { useListedItem, useSaveSectionItem } from '@/hooks/resume';
import { usePageForm } from '@/hooks/usePageForm';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import type {
  ResumeInputs,
  ResumeItems,
  ResumeSectionName,
} from '@contract/resume';

export interface ItemFormProps {
  /** Undefined for a new item. */
  itemId: string | undefined;
}

interface ItemFormPageProps<
  Name extends ResumeSectionName,
  Values,
> extends ItemFormProps {
  section: Name;
  schema: GenericSchema<unknown, ResumeInputs[Name]>;
  getInitialValues: (item: ResumeItems[Name] | undefined) => Values;
  toInput?: (values: Values) => unknown;
  children: (form: SchemaForm<Values>) => ReactNode;
}

/** The page that adds or edits an item of `section`. */
function ItemFormPage<Name extends ResumeSectionName, Values extends object>({
  section,
  itemId,
  schema,
  getInitialValues,
  toInput,
  children,
}: ItemFormPageProps<Name, Values>): ReactElement {
  const { t } = useTranslation();
  const item = useListedItem(section, itemId);
  const saveItem = useSaveSectionItem(section, itemId);
  const form = usePageForm({
    schema,
    initialValues: getInitialValues(item),
    toInput,
    onSubmit: input => saveItem.mutateAsync(input),
  });
  const sectionName: ResumeSectionName = section;
  const isItemMissing = itemId !== undefined && item === undefined;

  return (
    <FormPage
      title={
        itemId
          ? t(`resume.${sectionName}.edit`)
          : t(`resume.${sectionName}.add`)
      }
      error={form.formError}
      isSubmitting={form.isSubmitting}
      isSubmitDisabled={isItemMissing}
      onSubmit={form.submit}>
      {isItemMissing ? (
        <ErrorState message={t('resume.item.missing')} />
      ) : (
        children(form)
      )}
    </FormPage>
  );
}

export default ItemFormPage;
