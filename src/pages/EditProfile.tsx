import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import FieldRow from '@/components/FieldRow';
import FormPage from '@/components/FormPage';
import AvatarEditor from '@/components/people/AvatarEditor';
import MultipleChoiceField from '@/components/people/MultipleChoiceField';
import QueryPage from '@/components/QueryPage';
import SectionHeader from '@/components/SectionHeader';
import Select from '@/components/Select';
import ColorPicker from '@/components/settings/ColorPicker';
import TextField from '@/components/TextField';
import Toggle from '@/components/Toggle';
import { usePageForm } from '@/hooks/usePageForm';
import { useOwnUser, useUpdateOwnUser } from '@/hooks/users';
import { formatNumberText, parseNumberText } from '@/utils/formValues';
import {
  addEmptyOption,
  getClassLevelOptions,
  getRoleOptions,
  getSportOptions,
} from '@/utils/options';
import { LIMITS } from '@contract/limits';
import { userPatchSchema, type OwnUser } from '@contract/users';

function EditProfile(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnUser();
  return (
    <QueryPage query={query} title={t('people.edit.title')}>
      {user => <ProfileForm user={user} />}
    </QueryPage>
  );
}

function ProfileForm({ user }: { user: OwnUser }): ReactElement {
  const { t } = useTranslation();
  const updateUser = useUpdateOwnUser({ hasInlineError: true });
  const form = usePageForm({
    schema: userPatchSchema,
    initialValues: {
      displayName: user.displayName,
      color: user.color,
      role: user.role,
      sports: user.sports,
      birthYear: formatNumberText(user.birthYear),
      classLevel: user.classLevel,
      bio: user.bio,
      contactEmail: user.contactEmail ?? '',
      contactPhone: user.contactPhone ?? '',
      contactVisible: user.contactVisible,
    },
    toInput: values => ({
      ...values,
      birthYear:
        values.role === 'player'
          ? parseNumberText(values.birthYear)
          : user.birthYear,
      contactEmail: values.contactEmail.trim() || null,
      contactPhone: values.contactPhone.trim() || null,
    }),
    onSubmit: patch => updateUser.mutateAsync(patch),
  });

  return (
    <FormPage
      title={t('people.edit.title')}
      error={form.formError}
      isSubmitting={form.isSubmitting}
      onSubmit={form.submit}>
      <AvatarEditor user={{ ...user, color: form.values.color }} />
      <TextField
        label={t('people.fields.displayName')}
        autoCapitalize="words"
        autoComplete="name"
        {...form.getTextProps('displayName')}
      />
      <ColorPicker {...form.getFieldProps('color')} />
      {!user.isMinor && user.managerId === null && (
        <Select
          label={t('people.fields.role')}
          options={getRoleOptions(t)}
          {...form.getFieldProps('role')}
        />
      )}
      <MultipleChoiceField
        label={t('people.fields.sport')}
        options={getSportOptions(t)}
        {...form.getFieldProps('sports')}
      />
      <FieldRow>
        {form.values.role === 'player' && (
          <TextField
            label={t('people.fields.birthYear')}
            hint={t('people.edit.birthYearHint')}
            inputMode="numeric"
            maxLength={4}
            {...form.getTextProps('birthYear')}
          />
        )}
        <Select
          label={t('people.fields.class')}
          options={addEmptyOption(
            t('people.edit.notSet'),
            getClassLevelOptions(t),
          )}
          {...form.getFieldProps('classLevel')}
        />
      </FieldRow>
      <TextField
        label={t('people.fields.bio')}
        hint={user.isMinor ? t('people.edit.minorBioHint') : undefined}
        multiline
        characterLimit={LIMITS.notesLength}
        {...form.getTextProps('bio')}
      />
      <SectionHeader title={t('people.edit.contactDetails')} />
      <TextField
        label={t('people.fields.contactEmail')}
        placeholder={t('common.optional')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        {...form.getTextProps('contactEmail')}
      />
      <TextField
        label={t('people.fields.contactPhone')}
        placeholder={t('common.optional')}
        inputMode="tel"
        autoComplete="tel"
        {...form.getTextProps('contactPhone')}
      />
      <Toggle
        label={t('people.fields.contactVisible')}
        hint={
          user.isMinor
            ? t('people.edit.minorContactHint')
            : t('people.edit.adultContactHint')
        }
        {...form.getFieldProps('contactVisible')}
      />
    </FormPage>
  );
}

export default EditProfile;
