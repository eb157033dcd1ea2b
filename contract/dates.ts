import type { Language } from './enums';
import { joinDetails, NO_BREAK_SPACE } from './formatting';

/*
 * A `local` parameter is wall-clock time without an offset: `YYYY-MM-DDTHH:mm` or `YYYY-MM-DD`.
 * Intl is not used, because its output differs between Node, iOS and Android.
 */

interface DateLocale {
  /** From Sunday. */
  weekdays: string[];
  months: string[];
  am: string;
  pm: string;
  /** A name in braces is a field of `getDateFields`. */
  patterns: Record<DateStyle, string>;
}

export type DateStyle =
  | 'date'
  | 'dateWithYear'
  | 'dateWithoutWeekday'
  | 'monthAndDay'
  | 'monthAndYear'
  | 'weekday'
  | 'shortWeekday'
  | 'time'
  | 'hour';

const ABBREVIATION_LENGTH = 3;

const COMMON_PATTERNS = {
  weekday: '{weekday}',
  shortWeekday: '{shortWeekday}',
  time: `{hour}:{minute}${NO_BREAK_SPACE}{meridiem}`,
  hour: '{hour} {meridiem}',
};

// prettier-ignore
const DATE_LOCALES: Record<Language, DateLocale> = {
  en: {
    weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
    months: ['January', 'February', 'March', 'April', 'May', 'June', 'July', 'August', 'September', 'October', 'November', 'December'],
    am: 'AM',
    pm: 'PM',
    patterns: {
      ...COMMON_PATTERNS,
      date: '{shortWeekday}, {shortMonth} {day}',
      dateWithYear: '{shortWeekday}, {shortMonth} {day}, {year}',
      dateWithoutWeekday: '{shortMonth} {day}, {year}',
      monthAndDay: '{month} {day}',
      monthAndYear: '{month} {year}',
    },
  },
  es: {
    weekdays: ['domingo', 'lunes', 'martes', 'miércoles', 'jueves', 'viernes', 'sábado'],
    months: ['enero', 'febrero', 'marzo', 'abril', 'mayo', 'junio', 'julio', 'agosto', 'septiembre', 'octubre', 'noviembre', 'diciembre'],
    am: 'a.m.',
    pm: 'p.m.',
    patterns: {
      ...COMMON_PATTERNS,
      date: '{shortWeekday} {day} {shortMonth}',
      dateWithYear: '{shortWeekday} {day} {shortMonth} {year}',
      dateWithoutWeekday: '{day} {shortMonth} {year}',
      monthAndDay: '{day} de {month}',
      monthAndYear: '{month} de {year}',
    },
  },
};

function getDateFields(
  local: string,
  locale: DateLocale,
): Record<string, string | number> {
  const [dateText, timeText = '00:00'] = local.split('T');
  const [hour, minute] = timeText.split(':');
  // A date without a time is parsed as UTC.
  const date = new Date(dateText);
  const weekday = locale.weekdays[date.getUTCDay()];
  const month = locale.months[date.getUTCMonth()];
  return {
    year: date.getUTCFullYear(),
    month,
    shortMonth: month.slice(0, ABBREVIATION_LENGTH),
    day: date.getUTCDate(),
    weekday,
    shortWeekday: weekday.slice(0, ABBREVIATION_LENGTH),
    hour: Number(hour) % 12 || 12,
    minute,
    meridiem: Number(hour) < 12 ? locale.am : locale.pm,
  };
}

export function formatLocal(
  local: string,
  style: DateStyle,
  language: Language,
): string {
  const locale = DATE_LOCALES[language];
  const fields = getDateFields(local, locale);
  return locale.patterns[style].replace(/\{(\w+)\}/g, (_, name) =>
    String(fields[name]),
  );
}

/** "Sat, Apr 10 · 9:00 AM CDT" */
export function formatZonedTime(
  { local, zoneLabel }: { local: string; zoneLabel: string },
  dateStyle: DateStyle,
  language: Language,
): string {
  return joinDetails([
    formatLocal(local, dateStyle, language),
    `${formatLocal(local, 'time', language)} ${zoneLabel}`,
  ]);
}
