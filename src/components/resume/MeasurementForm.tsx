import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import DateTimeField from '@/components/DateTimeField';
import FieldRow from '@/components/FieldRow';
import Notice from '@/components/Notice';
import ItemFormPage, {
  type ItemFormProps,
} from '@/components/resume/ItemFormPage';
import Select from '@/components/Select';
import TextField from '@/components/TextField';
import { getToday } from '@/utils/dates';
import { formatNumberText, parseNumberText } from '@/utils/formValues';
import { getUnitLabel } from '@/utils/resumeText';
import {
  MEASUREMENT_KINDS,
  MEASUREMENT_SCALES,
  measurementInputSchema,
  type Measurement,
} from '@contract/resume';

function MeasurementForm({ itemId }: ItemFormProps): ReactElement {
  const { t } = useTranslation();
  const kindOptions = MEASUREMENT_KINDS.map(value => ({
    value,
    label: t(`labels.measurement.${value}`),
  }));

  const getInitialValues = (item?: Measurement) => ({
    kind: item?.kind ?? 'exit_velocity',
    value: formatNumberText(item?.value),
    measuredOn: item?.measuredOn ?? getToday(),
    measuredBy: item?.measuredBy ?? '',
  });

  return (
    <ItemFormPage
      section="measurements"
      itemId={itemId}
      schema={measurementInputSchema}
      getInitialValues={getInitialValues}
      toInput={values => ({ ...values, value: parseNumberText(values.value) })}>
      {form => {
        const { min, max } = MEASUREMENT_SCALES[form.values.kind];
        const unit = getUnitLabel(t, form.values.kind);
        return (
          <>
            <Select
              label={t('resume.measurements.kind')}
              options={kindOptions}
              {...form.getFieldProps('kind')}
            />
            <FieldRow>
              <TextField
                label={t('resume.measurements.value', { unit })}
                hint={t('resume.measurements.range', { min, max })}
                inputMode="decimal"
                {...form.getTextProps('value')}
              />
              <DateTimeField
                label={t('resume.item.date')}
                isDateOnly
                maxDate={getToday()}
                {...form.getFieldProps('measuredOn')}
              />
            </FieldRow>
            <TextField
              label={t('resume.measurements.measuredBy')}
              placeholder={t('resume.measurements.measuredByPlaceholder')}
              autoCapitalize="words"
              {...form.getTextProps('measuredBy')}
            />
            <Notice text={t('resume.measurements.explanation')} />
          </>
        );
      }}
    </ItemFormPage>
  );
}

export default MeasurementForm;
