import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import Select from '@/components/Select';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { addToLocal, formatDate } from '@/utils/dates';
import type { EventFormValues } from '@/utils/eventForm';
import { addEmptyOption } from '@/utils/options';
import { EVENT_LIMITS } from '@contract/eventRequests';

const WEEK_COUNTS = Array.from(
  { length: EVENT_LIMITS.seriesDates - 1 },
  (_, index) => index + 2,
);

function RepeatField({
  form,
}: {
  form: SchemaForm<EventFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { startAt, repeatWeeks } = form.values;
  const repeatOptions = useMemo(
    () =>
      addEmptyOption(
        t('events.form.noRepeat'),
        WEEK_COUNTS.map(weeks => ({
          value: weeks,
          label: t('events.form.weekCount', { weeks }),
        })),
      ),
    [t],
  );

  return (
    <Select
      label={t('events.fields.repeatWeeks')}
      hint={
        repeatWeeks
          ? t('events.form.lastDate', {
              date: formatDate(addToLocal(startAt, repeatWeeks - 1, 'week')),
            })
          : undefined
      }
      options={repeatOptions}
      {...form.getFieldProps('repeatWeeks')}
    />
  );
}

export default RepeatField;
