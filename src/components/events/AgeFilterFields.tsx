import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';
import FieldRow from '@/components/FieldRow';
import Select from '@/components/Select';
import { updateEventFilters, useEventFilters } from '@/stores/eventFilters';
import { formatAges } from '@/utils/format';
import { addEmptyOption, AGE_OPTIONS } from '@/utils/options';

/** The bounds are set and cleared together, and stay in order. */
function AgeFilterFields(): ReactElement {
  const { t } = useTranslation();
  const { ageMin, ageMax } = useEventFilters();
  const options = addEmptyOption(t('events.filters.any'), AGE_OPTIONS);

  const onChangeMin = (age: number | null) =>
    updateEventFilters({
      ageMin: age,
      ageMax: age === null ? null : Math.max(age, ageMax ?? age),
    });
  const onChangeMax = (age: number | null) =>
    updateEventFilters({
      ageMin: age === null ? null : Math.min(age, ageMin ?? age),
      ageMax: age,
    });

  return (
    <>
      <FieldRow>
        <Select
          label={t('events.fields.ageMin')}
          options={options}
          value={ageMin}
          onChange={onChangeMin}
        />
        <Select
          label={t('events.fields.ageMax')}
          options={options}
          value={ageMax}
          onChange={onChangeMax}
        />
      </FieldRow>
      <AppText variant="caption" color="muted">
        {ageMin !== null && ageMax !== null
          ? formatAges(ageMin, ageMax)
          : t('events.filters.ageHint')}
      </AppText>
    </>
  );
}

export default AgeFilterFields;
