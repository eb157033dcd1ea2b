import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TextField from '@/components/TextField';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import {
  MAX_HIGHLIGHT_TITLE_LENGTH,
  type HighlightFields,
} from '@contract/highlights';

interface HighlightTitleFieldProps {
  form: SchemaForm<HighlightFields>;
}

function HighlightTitleField({ form }: HighlightTitleFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('highlights.titleField.label')}
      placeholder={t('highlights.titleField.placeholder')}
      hint={t('highlights.titleField.hint')}
      characterLimit={MAX_HIGHLIGHT_TITLE_LENGTH}
      returnKeyType="done"
      {...form.getTextProps('title')}
    />
  );
}

export default HighlightTitleField;
