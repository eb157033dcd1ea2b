import moment from 'moment-timezone';

import { DATE_ORDERS, type DateOrder } from '@contract/scheduleImport';
import { addDuration, DAY_MS, isIsoDate } from '@contract/time';
import type { Parsed, ReadSettings } from './entry';
import { isPlaceholder } from './matchup';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WEEKDAY = new RegExp(`\\b(${WEEKDAYS.join('|')})[a-z]*`, 'i');
const MONTHS = moment.monthsShort().map(name => name.toLowerCase());
const SPANISH_MONTHS: Record<string, string> = {
  ene: 'jan',
  abr: 'apr',
  ago: 'aug',
  dic: 'dec',
};
const SPREADSHEET_EPOCH = new Date('1899-12-30');
/** A spreadsheet's day number, for the years 2009 to 2064. */
const SPREADSHEET_SERIAL = /^[45]\d{4}$/;
/** Such as "April 10-11", whose last day would pass for a year. */
const DAY_RANGE = /\w\.?[ /]\d\d? ?[-–&] ?\d\d?$/;

/** These match the result of `normalizeDate`, and mean the same in either order. */
const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4}) (?<month>\d\d|[a-z]{3}) (?<day>\d\d)$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<month>[a-z]{3}) (?<day>\d\d)( (?<year>\d\d|\d{4}))?$/,
  /^(?<day>\d\d) (?<month>[a-z]{3})( (?<year>\d\d|\d{4}))?$/,
];
const PATTERNS_BY_ORDER: Record<DateOrder, RegExp[]> = {
  month_first: [
    /^(?<month>\d\d) (?<day>\d\d)( (?<year>\d\d|\d{4}))?$/,
    ...UNAMBIGUOUS_PATTERNS,
  ],
  day_first: [
    /^(?<day>\d\d) (?<month>\d\d)( (?<year>\d\d|\d{4}))?$/,
    ...UNAMBIGUOUS_PATTERNS,
  ],
};

/** The valid dates, as "YYYY-MM-DD", that `text` can mean in each order. */
interface DateCandidates extends Record<DateOrder, string[]> {
  text: string;
}

/** Reduces "April 3rd, 2027" to "apr 03 2027". */
function normalizeDate(text: string): string {
  const words = text.toLowerCase().match(/\d+|\p{L}+/gu) ?? [];
  return words
    .filter(word => !/^(st|nd|rd|th|of|de)$/.test(word))
    .map(word => (/^\d/.test(word) ? word.padStart(2, '0') : word.slice(0, 3)))
    .map(word => SPANISH_MONTHS[word] ?? word)
    .join(' ');
}

/** `year` has two or four digits, and `month` is a number or an abbreviation. */
function formatIsoDate(year: string, month: string, day: string): string {
  const fullYear = year.length === 2 ? moment.parseTwoDigitYear(year) : year;
  const monthNumber = Number(month) || MONTHS.indexOf(month) + 1;
  return `${fullYear}-${String(monthNumber).padStart(2, '0')}-${day}`;
}

/** Returns every valid date that `normalizedText` can mean in `order`: one, or one for each of `years` if it has no year. */
function listDates(
  normalizedText: string,
  order: DateOrder,
  years: number[],
): string[] {
  if (SPREADSHEET_SERIAL.test(normalizedText)) {
    const date = addDuration(
      SPREADSHEET_EPOCH,
      Number(normalizedText) * DAY_MS,
    );
    return [date.toISOString().split('T')[0]];
  }
  const parts = PATTERNS_BY_ORDER[order]
    .find(pattern => pattern.test(normalizedText))
    ?.exec(normalizedText)?.groups;
  if (!parts) {
    return [];
  }
  return (parts.year ? [parts.year] : years.map(String))
    .map(year => formatIsoDate(year, parts.month, parts.day))
    .filter(isIsoDate);
}

export function findDateCandidates(
  text: string,
  { year, now }: ReadSettings,
): DateCandidates {
  const currentYear = now.getUTCFullYear();
  const years = year ? [year] : [currentYear - 1, currentYear, currentYear + 1];
  const dateText = text.replace(WEEKDAY, '');
  const normalizedText = DAY_RANGE.test(dateText)
    ? ''
    : normalizeDate(dateText);
  return {
    text,
    month_first: listDates(normalizedText, 'month_first', years),
    day_first: listDates(normalizedText, 'day_first', years),
  };
}

/** Keeps the dates that fall on the weekday that `text` names, if it names one. */
function filterByWeekday(dates: string[], text: string): string[] {
  const weekday = WEEKDAY.exec(text)?.[1].toLowerCase();
  return dates.filter(
    date => !weekday || WEEKDAYS[new Date(date).getUTCDay()] === weekday,
  );
}

/** Returns the order that some of a file's dates require and none contradicts. */
export function detectDateOrder(
  allCandidates: DateCandidates[],
): DateOrder | undefined {
  const requiredOrders = new Set(
    allCandidates.flatMap(candidates => {
      const possibleOrders = DATE_ORDERS.filter(
        order => filterByWeekday(candidates[order], candidates.text).length > 0,
      );
      return possibleOrders.length === 1 ? possibleOrders : [];
    }),
  );
  return requiredOrders.size === 1 ? [...requiredOrders][0] : undefined;
}

/** Picks one of `candidates`. A weekday in their text settles an open order or year. */
export function chooseDate(
  candidates: DateCandidates,
  dateOrder: DateOrder | undefined,
): Parsed<{ date: string }> {
  const { text } = candidates;
  if (isPlaceholder(text)) {
    return { date: '', problem: { code: 'missing_date' } };
  }
  const orders = dateOrder ? [dateOrder] : DATE_ORDERS;
  const validDates = orders.flatMap(order => candidates[order]);
  if (validDates.length === 0) {
    return { date: '', problem: { code: 'unreadable_date', value: text } };
  }
  const [date, ...otherDates] = new Set(filterByWeekday(validDates, text));
  if (!date) {
    return { date: '', problem: { code: 'wrong_weekday', value: text } };
  }
  const monthAndDay = date.slice('YYYY-'.length);
  if (otherDates.some(other => !other.endsWith(monthAndDay))) {
    return { date: '', problem: { code: 'ambiguous_date', value: text } };
  }
  if (otherDates.length > 0) {
    return { date: '', problem: { code: 'missing_year', value: text } };
  }
  return { date };
}
