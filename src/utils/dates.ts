import dayjs, { type Dayjs, type ManipulateType } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import i18next, { t } from 'i18next';

import { type DateStyle, formatLocal, formatZonedTime } from '@contract/dates';
import type { Language } from '@contract/enums';

dayjs.extend(utc);

/*
 * A `local` parameter is wall-clock time without an offset: `YYYY-MM-DDTHH:mm` or `YYYY-MM-DD`.
 * It is parsed as UTC so that the device's zone and clock changes never shift it.
 */

const LOCAL_DATE_PATTERN = 'YYYY-MM-DD';
const LOCAL_TIME_PATTERN = 'YYYY-MM-DDTHH:mm';
const DAYS_PER_WEEK = 7;

interface VenueTimes {
  startLocal: string;
  endLocal: string;
  zoneLabel: string;
}

function parseLocal(local: string): Dayjs {
  return dayjs.utc(local);
}

function getLanguage(): Language {
  return i18next.resolvedLanguage === 'es' ? 'es' : 'en';
}

function getDateStyle(local: string): DateStyle {
  return parseLocal(local).year() === dayjs().year() ? 'date' : 'dateWithYear';
}

/** For a heading, since Spanish names its days and months in lowercase. */
function formatCapitalized(local: string, style: DateStyle): string {
  const text = formatLocal(local, style, getLanguage());
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The device's wall-clock time at `instant`. */
export function toDeviceLocal(instant: string | number | Date): string {
  return dayjs(instant).format(LOCAL_TIME_PATTERN);
}

/** The device's date. */
export function getToday(): string {
  return dayjs().format(LOCAL_DATE_PATTERN);
}

export function getLocalDate(local: string): string {
  return local.slice(0, LOCAL_DATE_PATTERN.length);
}

export function addToLocal(
  local: string,
  amount: number,
  unit: ManipulateType,
): string {
  return parseLocal(local).add(amount, unit).format(LOCAL_TIME_PATTERN);
}

export function getMinutesBetween(
  startLocal: string,
  endLocal: string,
): number {
  return parseLocal(endLocal).diff(parseLocal(startLocal), 'minute');
}

/** Calendar days from the device's date to `local`: 0 is today, 1 is tomorrow. */
export function getDaysFromToday(local: string): number {
  return parseLocal(getLocalDate(local)).diff(parseLocal(getToday()), 'day');
}

/** 0 is Sunday. */
export function getWeekdayIndex(local: string): number {
  return parseLocal(local).day();
}

/** "Sun" to "Sat". */
export function getWeekdayNames(): string[] {
  const today = parseLocal(getToday());
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    formatCapitalized(
      today.day(index).format(LOCAL_DATE_PATTERN),
      'shortWeekday',
    ),
  );
}

/** "Sat, Apr 10", with the year when it is not the current one. */
export function formatDate(local: string): string {
  return formatLocal(local, getDateStyle(local), getLanguage());
}

/** "Saturday, April 10" */
export function formatLongDate(local: string): string {
  return `${formatWeekday(local)}, ${formatMonthAndDay(local)}`;
}

/** "Saturday" */
export function formatWeekday(local: string): string {
  return formatCapitalized(local, 'weekday');
}

/** "April 10" */
export function formatMonthAndDay(local: string): string {
  return formatLocal(local, 'monthAndDay', getLanguage());
}

/** "April 2027" */
export function formatMonth(local: string): string {
  return formatCapitalized(local, 'monthAndYear');
}

/** "9:00 AM" */
export function formatTime(local: string): string {
  return formatLocal(local, 'time', getLanguage());
}

/** "9 AM" */
export function formatHour(local: string): string {
  return formatLocal(local, 'hour', getLanguage());
}

/** "Yesterday", "Today" or "Tomorrow"; otherwise as `formatDate`. */
export function formatRelativeDay(local: string): string {
  switch (getDaysFromToday(local)) {
    case -1:
      return t('common.yesterday');
    case 0:
      return t('common.today');
    case 1:
      return t('common.tomorrow');
    default:
      return formatDate(local);
  }
}

/** "Sat, Apr 10 · 9:00 AM CDT" */
export function formatVenueTime(local: string, zoneLabel: string): string {
  return formatZonedTime(
    { local, zoneLabel },
    getDateStyle(local),
    getLanguage(),
  );
}

/** "Sat, Apr 10 · 9:00 AM – 11:30 AM CDT". `zoneLabel` is the start's, so it follows the start when the days differ. */
export function formatVenueTimeRange({
  startLocal,
  endLocal,
  zoneLabel,
}: VenueTimes): string {
  if (getLocalDate(startLocal) === getLocalDate(endLocal)) {
    return `${formatDate(startLocal)} · ${formatTime(startLocal)} – ${formatTime(endLocal)} ${zoneLabel}`;
  }
  return `${formatVenueTime(startLocal, zoneLabel)} – ${formatDate(endLocal)} · ${formatTime(endLocal)}`;
}

/** A past instant, for a list row: "9:38 AM", "Yesterday", "Wed", then the date. */
export function formatTimestamp(instant: string | number | Date): string {
  const local = toDeviceLocal(instant);
  const daysAgo = -getDaysFromToday(local);
  if (daysAgo <= 0) {
    return formatTime(local);
  }
  if (daysAgo > 1 && daysAgo < DAYS_PER_WEEK) {
    return formatCapitalized(local, 'shortWeekday');
  }
  return formatRelativeDay(local);
}

/** "Now", "12 min" or "2 hr" within a day of `instant`; then as `formatTimestamp`. */
export function formatElapsedTime(instant: string): string {
  const minutes = dayjs().diff(instant, 'minute');
  const hours = dayjs().diff(instant, 'hour');
  if (minutes < 1) {
    return t('common.elapsed.now');
  }
  if (hours < 1) {
    return t('common.elapsed.minutes', { minutes });
  }
  return hours < 24
    ? t('common.elapsed.hours', { hours })
    : formatTimestamp(instant);
}
