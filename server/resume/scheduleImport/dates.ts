import moment, { type Moment } from 'moment-timezone';

import { DATE_ORDERS, type DateOrder } from '@contract/scheduleImport';
import type { Parsed, ReadSettings } from './entry';
import { isPlaceholder } from './matchup';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WEEKDAY = new RegExp(`\\b(${WEEKDAYS.join('|')})[a-z]*`, 'i');
const SPANISH_MONTHS: Record<string, string> = {
  ene: 'jan',
  abr: 'apr',
  ago: 'aug',
  dic: 'dec',
};
const SPREADSHEET_EPOCH = '1899-12-30';
/** A spreadsheet's day number, for the years 2009 to 2064. */
const SPREADSHEET_SERIAL = /^[45]\d{4}$/;
/** Such as "April 10-11", whose last day would pass for a year. */
const DAY_RANGE = /\w\.?[ /]\d\d? ?[-–&] ?\d\d?$/;

const YEAR_FIRST_FORMATS = ['YYYY MM DD', 'YYYY MMM DD', 'YYYYMMDD'];
const DAY_FORMATS: Record<DateOrder, string[]> = {
  month_first: ['MM DD', 'MMM DD', 'DD MMM'],
  day_first: ['DD MM', 'MMM DD', 'DD MMM'],
};

/** Reduces "April 3rd, 2027" to "apr 03 2027". */
function normalizeDate(text: string): string {
  const words = text.toLowerCase().match(/\d+|\p{L}+/gu) ?? [];
  return words
    .filter(word => !/^(st|nd|rd|th|of|de)$/.test(word))
    .map(word => (/^\d/.test(word) ? word.padStart(2, '0') : word.slice(0, 3)))
    .map(word => SPANISH_MONTHS[word] ?? word)
    .join(' ');
}

/** Every format has a fixed width, so only those with the length and the first space of `text` are tried. */
function parseFormats(text: string, formats: string[]): Moment[] {
  return formats
    .filter(
      format =>
        format.length === text.length &&
        format.indexOf(' ') === text.indexOf(' '),
    )
    .map(format => moment.utc(text, format, true))
    .filter(date => date.isValid());
}

/** Returns every valid date that `text` can mean in `order`: one, or one for each of `years` if it has no year. */
function listDates(text: string, order: DateOrder, years: number[]): Moment[] {
  const dateText = text.replace(WEEKDAY, '');
  if (DAY_RANGE.test(dateText)) {
    return [];
  }
  const normalizedText = normalizeDate(dateText);
  if (SPREADSHEET_SERIAL.test(normalizedText)) {
    return [moment.utc(SPREADSHEET_EPOCH).add(normalizedText, 'days')];
  }
  const longYearFormats = DAY_FORMATS[order].map(format => `${format} YYYY`);
  const shortYearFormats = DAY_FORMATS[order].map(format => `${format} YY`);
  return [
    ...parseFormats(normalizedText, [
      ...longYearFormats,
      ...shortYearFormats,
      ...YEAR_FIRST_FORMATS,
    ]),
    ...years.flatMap(year =>
      parseFormats(`${normalizedText} ${year}`, longYearFormats),
    ),
  ];
}

function listCandidateYears({ year, now }: ReadSettings): number[] {
  const currentYear = now.getUTCFullYear();
  return year ? [year] : [currentYear - 1, currentYear, currentYear + 1];
}

/** Keeps the dates that fall on the weekday that `text` names, if it names one. */
function filterByWeekday(dates: Moment[], text: string): Moment[] {
  const weekday = WEEKDAY.exec(text)?.[1].toLowerCase();
  return dates.filter(date => !weekday || WEEKDAYS[date.day()] === weekday);
}

/** Returns the order that some of a file's dates require and none contradicts. */
export function detectDateOrder(
  texts: string[],
  settings: ReadSettings,
): DateOrder | undefined {
  const years = listCandidateYears(settings);
  const requiredOrders = new Set(
    texts.flatMap(text => {
      const possibleOrders = DATE_ORDERS.filter(
        order =>
          filterByWeekday(listDates(text, order, years), text).length > 0,
      );
      return possibleOrders.length === 1 ? possibleOrders : [];
    }),
  );
  return requiredOrders.size === 1 ? [...requiredOrders][0] : undefined;
}

/** Reads `text` as "YYYY-MM-DD". A weekday in it settles an open order or year. */
export function parseDate(
  text: string,
  settings: ReadSettings,
): Parsed<{ date: string }> {
  if (isPlaceholder(text)) {
    return { date: '', problem: { code: 'missing_date' } };
  }
  const orders = settings.dateOrder ? [settings.dateOrder] : DATE_ORDERS;
  const validDates = orders.flatMap(order =>
    listDates(text, order, listCandidateYears(settings)),
  );
  if (validDates.length === 0) {
    return { date: '', problem: { code: 'unreadable_date', value: text } };
  }
  const [date, ...otherDates] = filterByWeekday(validDates, text);
  if (!date) {
    return { date: '', problem: { code: 'wrong_weekday', value: text } };
  }
  if (otherDates.some(other => other.month() !== date.month())) {
    return { date: '', problem: { code: 'ambiguous_date', value: text } };
  }
  if (otherDates.some(other => other.year() !== date.year())) {
    return { date: '', problem: { code: 'missing_year', value: text } };
  }
  return { date: date.format('YYYY-MM-DD') };
}
