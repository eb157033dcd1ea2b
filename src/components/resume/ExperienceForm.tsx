import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/assets/svg';
import FieldRow from '@/components/FieldRow';
import ItemFormPage, {
  type ItemFormProps,
} from '@/components/resume/ItemFormPage';
import NotesField from '@/components/resume/NotesField';
import TextField from '@/components/TextField';
import TilePicker from '@/components/TilePicker';
import { useOwnUser } from '@/hooks/users';
import { formatNumberText, parseNumberText } from '@/utils/formValues';
import type { Role } from '@contract/enums';
import {
  EXPERIENCE_KINDS,
  experienceInputSchema,
  type Experience,
  type ExperienceKind,
} from '@contract/resume';

const KIND_ICONS: Record<ExperienceKind, IconName> = {
  playing: 'shirt',
  coaching: 'clipboard-list',
  instructing: 'graduation-cap',
};

const DEFAULT_KINDS: Record<Role, ExperienceKind> = {
  player: 'playing',
  team: 'playing',
  coach: 'coaching',
  parent: 'coaching',
  instructor: 'instructing',
};

function ExperienceForm({ itemId }: ItemFormProps): ReactElement {
  const { t } = useTranslation();
  const role = useOwnUser().data?.role ?? 'player';
  const kindOptions = EXPERIENCE_KINDS.map(value => ({
    value,
    label: t(`labels.experienceKind.${value}`),
    icon: KIND_ICONS[value],
  }));

  const getInitialValues = (item?: Experience) => ({
    kind: item?.kind ?? DEFAULT_KINDS[role],
    organization: item?.organization ?? '',
    roleOrPosition: item?.roleOrPosition ?? '',
    startYear: formatNumberText(item?.startYear ?? new Date().getFullYear()),
    endYear: formatNumberText(item?.endYear),
    notes: item?.notes ?? '',
  });

  return (
    <ItemFormPage
      section="experience"
      itemId={itemId}
      schema={experienceInputSchema}
      getInitialValues={getInitialValues}
      toInput={values => ({
        ...values,
        startYear: parseNumberText(values.startYear),
        endYear: parseNumberText(values.endYear),
      })}>
      {form => (
        <>
          <TilePicker
            label={t('resume.item.kind')}
            options={kindOptions}
            {...form.getFieldProps('kind')}
          />
          <TextField
            label={t('resume.experience.organization')}
            autoCapitalize="words"
            {...form.getTextProps('organization')}
          />
          <TextField
            label={t('resume.experience.roleOrPosition')}
            placeholder={t('common.optional')}
            {...form.getTextProps('roleOrPosition')}
          />
          <FieldRow>
            <TextField
              label={t('resume.experience.startYear')}
              inputMode="numeric"
              maxLength={4}
              {...form.getTextProps('startYear')}
            />
            <TextField
              label={t('resume.experience.endYear')}
              placeholder={t('resume.experience.ongoing')}
              inputMode="numeric"
              maxLength={4}
              {...form.getTextProps('endYear')}
            />
          </FieldRow>
          <NotesField
            placeholder={t('resume.experience.notesPlaceholder')}
            {...form.getTextProps('notes')}
          />
        </>
      )}
    </ItemFormPage>
  );
}

export default ExperienceForm;
