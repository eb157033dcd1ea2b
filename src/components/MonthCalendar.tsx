import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import AppText from '@/components/AppText';
import IconButton from '@/components/IconButton';
import Touchable from '@/components/Touchable';
import {
  type ColorName,
  colors,
  opacities,
  radii,
  sizes,
  spacing,
} from '@/style/theme';
import {
  formatLongDate,
  formatMonth,
  getToday,
  getWeekdayIndex,
  getWeekdayNames,
} from '@/utils/dates';

const MAX_FONT_SCALE = 1.3;
const CALENDAR_THEME = {
  calendarBackground: colors.transparent,
  weekVerticalMargin: 0,
};
const WEEKEND_COLORS: Record<number, ColorName> = { 0: 'red', 6: 'blue' };

/** Extends into the gutter on a narrow phone, so that each day is a whole touch target. */
export const CALENDAR_WIDTH_STYLE = {
  width: '100%',
  minWidth: 7 * sizes.touchTarget,
  alignSelf: 'center',
} as const;

export interface DayMark {
  /** Appended to the day's accessible name. */
  description: string;
  /** Drawn behind the day's number. */
  decoration: ReactNode;
}

/** All dates are `YYYY-MM-DD`. */
interface MonthCalendarProps {
  selectedDate: string | null;
  onSelectDate: (date: string) => void;
  minDate?: string;
  maxDate?: string;
  getMark?: (date: string) => DayMark | undefined;
  /** Receives a date in the month that is now shown. */
  onChangeMonth?: (date: string) => void;
}

interface MonthHeaderProps {
  month: { toString: (format: string) => string };
  addMonth: (count: number) => void;
}

// The library memoizes its days, so their changing inputs go through a context.
const DayContext = createContext<MonthCalendarProps | null>(null);

function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { selectedDate, onChangeMonth } = props;
  return (
    <DayContext value={props}>
      <Calendar
        current={selectedDate ?? getToday()}
        hideExtraDays
        customHeader={MonthHeader}
        dayComponent={CalendarDay}
        onMonthChange={month => onChangeMonth?.(month.dateString)}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </DayContext>
  );
}

function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.monthRow}>
        <IconButton
          icon="chevron-left"
          color="deepGreen"
          label={t('common.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <AppText
          role="heading"
          aria-live="polite"
          variant="heading"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatMonth(month.toString('yyyy-MM-dd'))}
        </AppText>
        <IconButton
          icon="chevron-right"
          color="deepGreen"
          label={t('common.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdayRow}>
        {getWeekdayNames().map(name => (
          <AppText
            key={name}
            variant="caption"
            color="muted"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}>
            {name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function CalendarDay({ date }: { date?: DateData }): ReactElement | null {
  const calendar = useContext(DayContext);
  if (!date || !calendar) {
    return null;
  }
  const { dateString, day } = date;
  const { selectedDate, minDate = dateString, maxDate = dateString } = calendar;
  const mark = calendar.getMark?.(dateString);
  const isSelected = dateString === selectedDate;
  const isToday = dateString === getToday();
  const isDisabled = dateString < minDate || dateString > maxDate;
  const weekendColor = isToday
    ? undefined
    : WEEKEND_COLORS[getWeekdayIndex(dateString)];
  const dateText = formatLongDate(dateString);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={mark ? `${dateText}, ${mark.description}` : dateText}
      disabled={isDisabled}
      onPress={() => calendar.onSelectDate(dateString)}
      style={[styles.day, isDisabled && styles.disabled]}>
      {mark?.decoration}
      <View
        style={[
          styles.number,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}>
        <AppText
          variant={mark || isToday || isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'white' : weekendColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {day}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  calendar: { ...CALENDAR_WIDTH_STYLE, paddingLeft: 0, paddingRight: 0 },
  monthRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  weekdayRow: { flexDirection: 'row', marginBottom: spacing.xs },
  weekday: { flex: 1 },
  day: {
    height: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: 1,
  },
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { backgroundColor: colors.grass },
  selected: { backgroundColor: colors.deepGreen },
  disabled: { opacity: opacities.disabled },
});

export default MonthCalendar;
