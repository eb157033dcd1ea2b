import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import FieldRow from '@/components/FieldRow';
import FormPage from '@/components/FormPage';
import Notice from '@/components/Notice';
import BirthYearField from '@/components/onboarding/BirthYearField';
import ClassLevelField from '@/components/onboarding/ClassLevelField';
import SportField from '@/components/onboarding/SportField';
import TextField from '@/components/TextField';
import { useAddChild } from '@/hooks/familyChanges';
import { usePageForm } from '@/hooks/usePageForm';
import { INITIAL_PLAYER_VALUES, toPlayerInput } from '@/utils/onboardingForm';
import { newChildSchema } from '@contract/family';

function AddChild(): ReactElement {
  const { t } = useTranslation();
  const addChild = useAddChild();
  const form = usePageForm({
    schema: newChildSchema,
    initialValues: INITIAL_PLAYER_VALUES,
    toInput: toPlayerInput,
    onSubmit: child => addChild.mutateAsync(child),
    successMessage: t('family.addChild.done'),
  });

  return (
    <FormPage
      title={t('family.addChild.title')}
      error={form.formError}
      isSubmitting={form.isSubmitting}
      onSubmit={form.submit}>
      <TextField
        {...form.getTextProps('displayName')}
        label={t('family.addChild.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldRow>
        <BirthYearField {...form.getTextProps('birthYear')} />
        <ClassLevelField {...form.getFieldProps('classLevel')} />
      </FieldRow>
      <SportField {...form.getFieldProps('sports')} />
      <Notice icon="shield" text={t('family.addChild.notice')} />
    </FormPage>
  );
}

export default AddChild;
