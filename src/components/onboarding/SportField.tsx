import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import RadioGroup from '@/components/RadioGroup';
import type { SportChoice } from '@/utils/onboardingForm';
import { getSportOptions } from '@/utils/options';

interface SportFieldProps {
  value: SportChoice | null;
  error?: string;
  onChange: (value: SportChoice) => void;
}

function SportField(props: SportFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RadioGroup<SportChoice>
      {...props}
      label={t('onboarding.sport')}
      options={[
        ...getSportOptions(t),
        { value: 'both', label: t('onboarding.bothSports') },
      ]}
    />
  );
}

export default SportField;
