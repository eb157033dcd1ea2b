import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import FieldRow from '@/components/FieldRow';
import FormPage from '@/components/FormPage';
import Notice from '@/components/Notice';
import MultipleChoiceField from '@/components/people/MultipleChoiceField';
import QueryPage from '@/components/QueryPage';
import SectionHeader from '@/components/SectionHeader';
import Select from '@/components/Select';
import TextField from '@/components/TextField';
import Toggle from '@/components/Toggle';
import { usePageForm } from '@/hooks/usePageForm';
import { useOwnUser, useUpdateOwnUser } from '@/hooks/users';
import { formatNumberText, parseNumberText } from '@/utils/formValues';
import {
  addEmptyOption,
  getBattingSideOptions,
  getLevelOptions,
  getPitchStyleOptions,
  getPositionOptions,
  getThrowingSideOptions,
} from '@/utils/options';
import { formatHeight } from '@contract/formatting';
import {
  MAX_HEIGHT_INCHES,
  MIN_HEIGHT_INCHES,
  userPatchSchema,
  type OwnUser,
} from '@contract/users';

const HEIGHT_OPTIONS = Array.from(
  { length: MAX_HEIGHT_INCHES - MIN_HEIGHT_INCHES + 1 },
  (_, index) => MIN_HEIGHT_INCHES + index,
).map(value => ({ value, label: formatHeight(value) }));

function EditPlayerFacts(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnUser();
  return (
    <QueryPage query={query} title={t('people.edit.playerFacts')}>
      {user => <PlayerFactsForm user={user} />}
    </QueryPage>
  );
}

function PlayerFactsForm({ user }: { user: OwnUser }): ReactElement {
  const { t } = useTranslation();
  const updateUser = useUpdateOwnUser({ hasInlineError: true });
  const form = usePageForm({
    schema: userPatchSchema,
    initialValues: {
      positions: user.positions,
      bats: user.bats,
      throws: user.throws,
      level: user.level,
      pitchStyle: user.pitchStyle,
      openToSub: user.openToSub,
      graduationYear: formatNumberText(user.graduationYear),
      school: user.school ?? '',
      gpa: formatNumberText(user.gpa),
      heightInches: user.heightInches,
      weightPounds: formatNumberText(user.weightPounds),
    },
    toInput: values => ({
      ...values,
      graduationYear: parseNumberText(values.graduationYear),
      school: values.school.trim() || null,
      gpa: parseNumberText(values.gpa),
      weightPounds: parseNumberText(values.weightPounds),
    }),
    onSubmit: patch => updateUser.mutateAsync(patch),
  });
  const notSet = t('people.edit.notSet');
  const onlySport = user.sports.length === 1 ? user.sports[0] : null;

  return (
    <FormPage
      title={t('people.edit.playerFacts')}
      error={form.formError}
      isSubmitting={form.isSubmitting}
      onSubmit={form.submit}>
      <MultipleChoiceField
        label={t('people.fields.positions')}
        hint={t('people.edit.positionsHint')}
        options={getPositionOptions(t)}
        {...form.getFieldProps('positions')}
      />
      <FieldRow>
        <Select
          label={t('people.fields.bats')}
          options={addEmptyOption(notSet, getBattingSideOptions(t))}
          {...form.getFieldProps('bats')}
        />
        <Select
          label={t('people.fields.throws')}
          options={addEmptyOption(notSet, getThrowingSideOptions(t))}
          {...form.getFieldProps('throws')}
        />
      </FieldRow>
      <FieldRow>
        <Select
          label={t('people.fields.level')}
          options={addEmptyOption(notSet, getLevelOptions(t, onlySport))}
          {...form.getFieldProps('level')}
        />
        {(onlySport !== 'baseball' || user.pitchStyle !== null) && (
          <Select
            label={t('people.fields.pitchStyle')}
            options={addEmptyOption(notSet, getPitchStyleOptions(t))}
            {...form.getFieldProps('pitchStyle')}
          />
        )}
      </FieldRow>
      <Toggle
        label={t('people.fields.openToSub')}
        hint={
          user.managerId
            ? t('people.edit.childOpenToSubHint', { name: user.displayName })
            : t('people.edit.openToSubHint')
        }
        {...form.getFieldProps('openToSub')}
      />
      <SectionHeader title={t('people.edit.recruiting')} />
      <FieldRow>
        <Select
          label={t('people.fields.height')}
          options={addEmptyOption(notSet, HEIGHT_OPTIONS)}
          {...form.getFieldProps('heightInches')}
        />
        <TextField
          label={t('people.fields.weight')}
          inputMode="numeric"
          maxLength={3}
          {...form.getTextProps('weightPounds')}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          label={t('people.fields.graduationYear')}
          inputMode="numeric"
          maxLength={4}
          {...form.getTextProps('graduationYear')}
        />
        <TextField
          label={t('people.fields.gpa')}
          inputMode="decimal"
          maxLength={5}
          {...form.getTextProps('gpa')}
        />
      </FieldRow>
      <TextField
        label={t('people.fields.school')}
        autoCapitalize="words"
        {...form.getTextProps('school')}
      />
      {user.isMinor && (
        <Notice icon="shield" text={t('people.edit.minorSchoolHint')} />
      )}
    </FormPage>
  );
}

export default EditPlayerFacts;
