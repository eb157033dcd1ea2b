import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import FieldRow from '@/components/FieldRow';
import Select from '@/components/Select';
import Sheet, { type SheetControlProps } from '@/components/Sheet';
import type { EditableSettings } from '@/hooks/settings';
import { getAlertAgeRange, getDefaultAlertAge } from '@/utils/alertSummary';
import { formatAges } from '@/utils/format';
import { AGE_OPTIONS } from '@/utils/options';
import { MAX_MINOR_AGE, MIN_AGE } from '@contract/age';

type AlertAgesSheetProps = EditableSettings & SheetControlProps;

function AlertAgesSheet(props: AlertAgesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('settings.alerts.ages')}
      isOpen={props.isOpen}
      onClose={props.onClose}>
      <AlertAgesForm {...props} />
    </Sheet>
  );
}

function AlertAgesForm({
  user,
  saveSettings,
  onClose,
}: AlertAgesSheetProps): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(
    getAlertAgeRange(user) ?? { min: MIN_AGE, max: MAX_MINOR_AGE },
  );
  const defaultAge = getDefaultAlertAge(user);

  const saveAges = (alertAgeMin: number | null, alertAgeMax: number | null) => {
    saveSettings({ alertAgeMin, alertAgeMax }, onClose);
  };

  return (
    <>
      <FieldRow>
        <Select
          label={t('settings.alerts.minAge')}
          options={AGE_OPTIONS}
          value={range.min}
          onChange={min => setRange({ min, max: Math.max(min, range.max) })}
        />
        <Select
          label={t('settings.alerts.maxAge')}
          options={AGE_OPTIONS}
          value={range.max}
          onChange={max => setRange({ min: Math.min(max, range.min), max })}
        />
      </FieldRow>
      <AppText color="muted">{formatAges(range.min, range.max)}</AppText>
      <FieldRow>
        <Button
          variant="secondary"
          label={
            defaultAge === null
              ? t('settings.alerts.useAnyAge')
              : t('settings.alerts.useOwnAge', { age: defaultAge })
          }
          onPress={() => saveAges(null, null)}
        />
        <Button
          label={t('common.save')}
          onPress={() => saveAges(range.min, range.max)}
        />
      </FieldRow>
    </>
  );
}

export default AlertAgesSheet;
