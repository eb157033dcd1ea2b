import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TextField from '@/components/TextField';
import { LIMITS } from '@contract/limits';

function NotesField(
  props: Omit<ComponentProps<typeof TextField>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('resume.item.notes')}
      multiline
      characterLimit={LIMITS.notesLength}
      {...props}
    />
  );
}

export default NotesField;
