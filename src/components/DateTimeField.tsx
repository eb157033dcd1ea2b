import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import FieldFrame, { type FieldProps } from '@/components/FieldFrame';
import FieldRow from '@/components/FieldRow';
import MonthCalendar from '@/components/MonthCalendar';
import Select from '@/components/Select';
import Sheet from '@/components/Sheet';
import Touchable from '@/components/Touchable';
import { inputStyles } from '@/style/input';
import { formatDate, formatHour, formatTime, getToday } from '@/utils/dates';

const DEFAULT_TIME = '18:00';
const MINUTE_STEP = 5;
const HOURS = Array.from({ length: 24 }, (_, hour) => padTwoDigits(hour));
const MINUTES = Array.from({ length: 60 / MINUTE_STEP }, (_, index) =>
  padTwoDigits(index * MINUTE_STEP),
);

interface DateTimePickerProps {
  /** Wall-clock time as `YYYY-MM-DDTHH:mm` (`YYYY-MM-DD` with `isDateOnly`), or '' when unset. */
  value: string;
  onChange: (value: string) => void;
  minDate?: string;
  maxDate?: string;
  isDateOnly?: boolean;
}

function DateTimeField({
  label,
  error,
  hint,
  style,
  ...pickerProps
}: FieldProps & DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { value, onChange, isDateOnly } = pickerProps;
  const pickerValue =
    value || (isDateOnly ? getToday() : `${getToday()}T${DEFAULT_TIME}`);
  const pickerText = isDateOnly
    ? formatDate(pickerValue)
    : `${formatDate(pickerValue)}, ${formatTime(pickerValue)}`;
  const valueText = value ? pickerText : t('common.choose');

  const onPressDone = () => {
    if (!value) {
      onChange(pickerValue);
    }
    setIsOpen(false);
  };

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={[
          inputStyles.box,
          isOpen && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
        ]}>
        <AppText color={value ? 'ink' : 'muted'} style={inputStyles.value}>
          {valueText}
        </AppText>
      </Touchable>
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <DateTimePicker {...pickerProps} value={pickerValue} />
        <Button label={t('common.done')} onPress={onPressDone} />
      </Sheet>
    </FieldFrame>
  );
}

function DateTimePicker({
  value,
  onChange,
  minDate,
  maxDate,
  isDateOnly = false,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [date, hour, minute] = value.split(/[T:]/);

  if (isDateOnly) {
    return (
      <MonthCalendar
        selectedDate={date}
        minDate={minDate}
        maxDate={maxDate}
        onSelectDate={onChange}
      />
    );
  }

  // An imported time may fall between the steps.
  const minutes = [...new Set([...MINUTES, minute])].sort();
  return (
    <>
      <MonthCalendar
        selectedDate={date}
        minDate={minDate}
        maxDate={maxDate}
        onSelectDate={nextDate => onChange(`${nextDate}T${hour}:${minute}`)}
      />
      <FieldRow>
        <Select
          label={t('common.hour')}
          options={HOURS.map(option => ({
            value: option,
            label: formatHour(`${date}T${option}:00`),
          }))}
          value={hour}
          onChange={nextHour => onChange(`${date}T${nextHour}:${minute}`)}
        />
        <Select
          label={t('common.minute')}
          options={minutes.map(option => ({
            value: option,
            label: `:${option}`,
          }))}
          value={minute}
          onChange={nextMinute => onChange(`${date}T${hour}:${nextMinute}`)}
        />
      </FieldRow>
    </>
  );
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export default memo(DateTimeField);
