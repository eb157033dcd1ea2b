import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import DateTimeField from '@/components/DateTimeField';
import FieldRow from '@/components/FieldRow';
import PlaceField from '@/components/places/PlaceField';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { addToLocal, getLocalDate, getToday } from '@/utils/dates';
import { changeStart, type EventFormValues } from '@/utils/eventForm';

interface TimeAndPlaceFieldsProps {
  form: SchemaForm<EventFormValues>;
}

function TimeAndPlaceFields({ form }: TimeAndPlaceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values, errors, setValues } = form;
  const isAvailability = values.type === 'sub_available';
  const today = getToday();

  const onChangeStart = useCallback(
    (startAt: string) => setValues(current => changeStart(current, startAt)),
    [setValues],
  );

  return (
    <>
      <FieldRow minColumnWidth={170}>
        <DateTimeField
          label={t('events.fields.startAt')}
          minDate={today}
          maxDate={getLocalDate(addToLocal(today, 1, 'year'))}
          {...form.getFieldProps('startAt')}
          onChange={onChangeStart}
        />
        <DateTimeField
          label={t('events.fields.endAt')}
          minDate={getLocalDate(values.startAt)}
          {...form.getFieldProps('endAt')}
        />
      </FieldRow>
      <PlaceField
        label={
          isAvailability ? t('events.fields.town') : t('events.fields.place')
        }
        purpose={isAvailability ? 'town' : 'event'}
        {...form.getFieldProps('place')}
        error={errors.placeName ?? errors.address ?? errors.lat ?? errors.lng}
        hint={
          isAvailability
            ? t('events.form.townHint')
            : t('events.form.venueTimeHint')
        }
      />
    </>
  );
}

export default TimeAndPlaceFields;
