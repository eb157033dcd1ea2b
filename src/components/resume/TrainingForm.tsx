import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/assets/svg';
import ItemFormPage, {
  type ItemFormProps,
} from '@/components/resume/ItemFormPage';
import NotesField from '@/components/resume/NotesField';
import TextField from '@/components/TextField';
import TilePicker from '@/components/TilePicker';
import { formatNumberText, parseNumberText } from '@/utils/formValues';
import {
  TRAINING_KINDS,
  trainingInputSchema,
  type Training,
  type TrainingKind,
} from '@contract/resume';

const KIND_ICONS: Record<TrainingKind, IconName> = {
  instructor: 'graduation-cap',
  camp: 'tent',
};

function TrainingForm({ itemId }: ItemFormProps): ReactElement {
  const { t } = useTranslation();
  const kindOptions = TRAINING_KINDS.map(value => ({
    value,
    label: t(`labels.trainingKind.${value}`),
    icon: KIND_ICONS[value],
  }));

  const getInitialValues = (item?: Training) => ({
    kind: item?.kind ?? 'instructor',
    name: item?.name ?? '',
    year: formatNumberText(item?.year ?? new Date().getFullYear()),
    notes: item?.notes ?? '',
  });

  return (
    <ItemFormPage
      section="training"
      itemId={itemId}
      schema={trainingInputSchema}
      getInitialValues={getInitialValues}
      toInput={values => ({ ...values, year: parseNumberText(values.year) })}>
      {form => (
        <>
          <TilePicker
            label={t('resume.item.kind')}
            options={kindOptions}
            {...form.getFieldProps('kind')}
          />
          <TextField
            label={t(`resume.training.name.${form.values.kind}`)}
            autoCapitalize="words"
            {...form.getTextProps('name')}
          />
          <TextField
            label={t('resume.training.year')}
            inputMode="numeric"
            maxLength={4}
            {...form.getTextProps('year')}
          />
          <NotesField
            placeholder={t('resume.training.notesPlaceholder')}
            {...form.getTextProps('notes')}
          />
        </>
      )}
    </ItemFormPage>
  );
}

export default TrainingForm;
