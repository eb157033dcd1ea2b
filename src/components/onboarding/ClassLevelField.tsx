import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Select from '@/components/Select';
import { addEmptyOption, getClassLevelOptions } from '@/utils/options';
import type { ClassLevel } from '@contract/enums';

interface ClassLevelFieldProps {
  value: ClassLevel | null;
  error?: string;
  onChange: (value: ClassLevel | null) => void;
}

function ClassLevelField(props: ClassLevelFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Select
      {...props}
      label={t('onboarding.classLevel')}
      options={addEmptyOption(t('common.optional'), getClassLevelOptions(t))}
    />
  );
}

export default ClassLevelField;
