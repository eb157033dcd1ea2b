import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import HighlightTitleField from '@/components/highlights/HighlightTitleField';
import Notice from '@/components/Notice';
import { useDeleteHighlight, useUpdateHighlight } from '@/hooks/highlights';
import { useConfirm } from '@/hooks/useConfirm';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/utils/toast';
import { highlightFieldsSchema, type Highlight } from '@contract/highlights';

interface HighlightEditorProps {
  highlight: Highlight;
  onDone: () => void;
}

function HighlightEditor({
  highlight: { id, title },
  onDone,
}: HighlightEditorProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const updateHighlight = useUpdateHighlight(id);
  const deleteHighlight = useDeleteHighlight();
  const form = useSchemaForm({
    schema: highlightFieldsSchema,
    initialValues: { title },
    onSubmit: fields =>
      updateHighlight.mutateAsync(fields, { onSuccess: onDone }),
  });

  const onDeleted = () => {
    showToast(t('highlights.editor.deleted'), 'success');
    onDone();
  };
  const onPressDelete = async () => {
    const isConfirmed = await confirm({
      title: t('highlights.editor.confirmTitle'),
      message: t('highlights.editor.confirmMessage', { title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteHighlight.mutate(id, { onSuccess: onDeleted });
    }
  };

  return (
    <>
      <HighlightTitleField form={form} />
      {form.formError ? <Notice tone="error" text={form.formError} /> : null}
      <Button
        label={t('common.save')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      <Button
        variant="dangerLink"
        icon="trash-2"
        label={t('highlights.editor.delete')}
        isLoading={deleteHighlight.isPending}
        onPress={onPressDelete}
      />
    </>
  );
}

export default HighlightEditor;
