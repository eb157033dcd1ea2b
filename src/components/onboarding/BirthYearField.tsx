import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TextField from '@/components/TextField';
import { getAge, MAX_AGE, MIN_AGE } from '@contract/age';

interface BirthYearFieldProps {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
}

function BirthYearField(props: BirthYearFieldProps): ReactElement {
  const { t } = useTranslation();
  const age = getAge(Number(props.value), new Date());
  return (
    <TextField
      {...props}
      label={t('onboarding.birthYear')}
      placeholder={t('onboarding.birthYearPlaceholder')}
      hint={
        age >= MIN_AGE && age <= MAX_AGE
          ? t('onboarding.ageThisYear', { age })
          : undefined
      }
      inputMode="numeric"
      maxLength={4}
    />
  );
}

export default BirthYearField;
