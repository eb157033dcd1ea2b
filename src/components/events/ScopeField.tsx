import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import RadioGroup from '@/components/RadioGroup';
import { countRemainingDates } from '@/utils/attendance';
import type { EventScope } from '@contract/eventRequests';
import type { EventDetail } from '@contract/events';

interface ScopeFieldProps {
  event: EventDetail;
  value: EventScope;
  onChange: (scope: EventScope) => void;
}

/** Chooses between one date and the rest of its series. Renders nothing when no later date exists. */
function ScopeField({
  event,
  value,
  onChange,
}: ScopeFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const dateCount = countRemainingDates(event);

  if (dateCount <= 1) {
    return null;
  }
  return (
    <RadioGroup
      isStacked
      label={t('events.scope.label')}
      options={[
        { value: 'date', label: t('events.scope.date') },
        {
          value: 'series',
          label: t('events.scope.series', { total: dateCount }),
        },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}

export default ScopeField;
