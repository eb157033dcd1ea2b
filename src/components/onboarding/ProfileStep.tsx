import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import AuthLayout from '@/components/auth/AuthLayout';
import Button from '@/components/Button';
import FieldRow from '@/components/FieldRow';
import Notice from '@/components/Notice';
import BirthYearField from '@/components/onboarding/BirthYearField';
import ChangeEmailButton from '@/components/onboarding/ChangeEmailButton';
import ClassLevelField from '@/components/onboarding/ClassLevelField';
import RoleField from '@/components/onboarding/RoleField';
import SportField from '@/components/onboarding/SportField';
import StepLabel from '@/components/onboarding/StepLabel';
import PlaceField from '@/components/places/PlaceField';
import Select from '@/components/Select';
import TextField from '@/components/TextField';
import { useCreateProfiles } from '@/hooks/onboarding';
import { useErrorScroll } from '@/hooks/useErrorScroll';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import {
  hasChildBirthYear,
  hasChildDetails,
  INITIAL_ONBOARDING_VALUES,
  onboardingFormSchema,
  toOnboardingInput,
  type OnboardingValues,
} from '@/utils/onboardingForm';
import { RADIUS_OPTIONS } from '@/utils/options';
import { MAX_CHILD_AGE } from '@contract/age';
import type { FamilyInvitation } from '@contract/family';

interface FieldGroupProps {
  form: SchemaForm<OnboardingValues>;
}

function ProfileStep({
  guardianInvitation,
}: {
  guardianInvitation?: FamilyInvitation;
}): ReactElement {
  const { t } = useTranslation();
  const createProfiles = useCreateProfiles();
  const initialValues: OnboardingValues = {
    ...INITIAL_ONBOARDING_VALUES,
    role: guardianInvitation ? 'parent' : 'player',
  };
  const form = useSchemaForm({
    schema: onboardingFormSchema,
    initialValues,
    toInput: toOnboardingInput,
    onSubmit: submission => createProfiles.mutateAsync(submission),
  });
  const { role } = form.values;
  const errorScroll = useErrorScroll();

  const onPressContinue = () => {
    Keyboard.dismiss();
    errorScroll.requestErrorScroll();
    form.submit();
  };

  return (
    <AuthLayout
      title={t('onboarding.title')}
      header={<StepLabel step={1} />}
      errorScroll={errorScroll}
      actions={
        <>
          {form.formError ? (
            <Notice tone="error" text={form.formError} />
          ) : null}
          <Button
            label={t('onboarding.continue')}
            isLoading={form.isSubmitting}
            onPress={onPressContinue}
          />
        </>
      }>
      {guardianInvitation && (
        <Notice
          icon="shield"
          text={t('onboarding.guardianInvitation', {
            name: guardianInvitation.minor.displayName,
          })}
        />
      )}
      <RoleField {...form.getFieldProps('role')} />
      {role === 'player' && <PlayerFields form={form} />}
      {role === 'parent' && <ParentFields form={form} />}
      {role !== 'player' && role !== 'parent' && (
        <OrganizerFields form={form} />
      )}
      <SportField {...form.getFieldProps('sports')} />
      <PlaceField
        {...form.getFieldProps('home')}
        purpose="home"
        label={t('onboarding.home')}
        hint={t('onboarding.homeHint')}
        error={form.errors.homeLat}
      />
      <Select
        {...form.getFieldProps('alertRadiusKm')}
        label={t('onboarding.radius')}
        options={RADIUS_OPTIONS}
      />
      <ChangeEmailButton hasChanges={form.isDirty} />
    </AuthLayout>
  );
}

function PlayerFields({ form }: FieldGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        {...form.getTextProps('displayName')}
        label={t('onboarding.name.player')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <AgeFields form={form} />
      {hasChildBirthYear(form.values) && (
        <>
          <Notice
            icon="shield"
            text={t('onboarding.childNotice', { age: MAX_CHILD_AGE })}
          />
          <ParentNameField form={form} />
        </>
      )}
    </>
  );
}

function ParentFields({ form }: FieldGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ParentNameField form={form} />
      <TextField
        {...form.getTextProps('displayName')}
        error={
          hasChildDetails(form.values) ? form.errors.displayName : undefined
        }
        label={t('onboarding.name.player')}
        hint={t('onboarding.yourPlayerHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <AgeFields form={form} />
    </>
  );
}

function OrganizerFields({ form }: FieldGroupProps): ReactElement {
  const { t } = useTranslation();
  const isTeam = form.values.role === 'team';
  return (
    <>
      <TextField
        {...form.getTextProps('displayName')}
        label={isTeam ? t('onboarding.name.team') : t('onboarding.name.adult')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete={isTeam ? 'off' : 'name'}
      />
      <ClassLevelField {...form.getFieldProps('classLevel')} />
    </>
  );
}

function ParentNameField({ form }: FieldGroupProps): ReactElement {
  const { t } = useTranslation();
  // Without a child, the parent's name is submitted as `displayName`.
  const error = hasChildDetails(form.values)
    ? form.errors.parentName
    : form.errors.displayName;
  return (
    <TextField
      {...form.getTextProps('parentName')}
      error={error}
      label={t('onboarding.parentName')}
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="name"
    />
  );
}

function AgeFields({ form }: FieldGroupProps): ReactElement {
  return (
    <FieldRow>
      <BirthYearField {...form.getTextProps('birthYear')} />
      <ClassLevelField {...form.getFieldProps('classLevel')} />
    </FieldRow>
  );
}

export default ProfileStep;
