import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';

const STEP_COUNT = 2;

function StepLabel({ step }: { step: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="hand">
      {t('onboarding.step', { step, stepCount: STEP_COUNT })}
    </AppText>
  );
}

export default StepLabel;
