import moment from 'moment-timezone';

import type { Parsed } from './entry';
import { isPlaceholder } from './matchup';

const CLOCK =
  /(\d{1,2})(?:[:.h]?(\d\d))?(?::\d\d(?:\.\d+)?)? ?(?:([ap])\.? ?(?:m\b\.?|\b))?/
    .source;
/** A time, an optional end time, and whatever follows them. */
const TIME_RANGE = new RegExp(
  `^${CLOCK}\\.?(?: ?(?:[-–—]|to) ?${CLOCK})?(.*)$`,
  'i',
);
const TIME_IN_DATE_CELL =
  /(?:(?<=\d)T|,?\s(?:(?:at|@|-)\s)?)(?=\d{1,2}(?::\d\d|\s?[ap]\.?m\b))/i;
const ISO_TIME_WITH_OFFSET =
  /^(\d\d:\d\d)(?::\d\d(?:\.\d+)?)? ?(Z|[+-]\d\d:?\d\d)$/;
const ZONES_BY_LABEL: [string, RegExp][] = [
  ['America/New_York', /^(e[sd]?t|eastern)$/i],
  ['America/Chicago', /^(c[sd]?t|central)$/i],
  ['America/Denver', /^(m[sd]?t|mountain)$/i],
  ['America/Los_Angeles', /^(p[sd]?t|pacific)$/i],
];
const ZONE_LABEL_SUFFIX = /( standard| daylight)? time( \(US & Canada\))?$/i;

/** Games start at 7, 8 and 9 both in the morning and in the evening. */
const FIRST_AMBIGUOUS_HOUR = 7;
const LAST_AMBIGUOUS_HOUR = 9;

export interface DateCellParts {
  dateText: string;
  timeText: string;
  /** Such as "Z" or "-05:00". */
  utcOffset?: string;
}

/** Splits a cell such as "4/10/2027 4:00 PM". */
export function splitDateCell(text: string): DateCellParts {
  const match = TIME_IN_DATE_CELL.exec(text);
  if (!match) {
    return { dateText: text, timeText: '' };
  }
  const dateText = text.slice(0, match.index);
  const timeText = text.slice(match.index + match[0].length);
  // Without a "T" or seconds, "09:00-11:00" is a range and not an offset.
  const isTimestamp = match[0] === 'T' || /^\d\d:\d\d:/.test(timeText);
  const offsetMatch = isTimestamp && ISO_TIME_WITH_OFFSET.exec(timeText);
  return offsetMatch
    ? { dateText, timeText: offsetMatch[1], utcOffset: offsetMatch[2] }
    : { dateText, timeText };
}

/** True if `text` can only be on the 24-hour clock. */
export function isTwentyFourHourTime(text: string): boolean {
  return /^(1[3-9]|2[0-3])[:.h]?\d\d/.test(text);
}

function applyMeridiem(hour: number, meridiem: string): number {
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

/** Returns the hour of the day, or undefined if it may be AM or PM. */
function resolveHour(
  match: RegExpExecArray,
  isTwentyFourHourFile: boolean,
): number | undefined {
  const [, hourText, , meridiem, endHourText, , endMeridiem] = match;
  const hour = Number(hourText);
  if (hour > 12) {
    return hour;
  }
  if (meridiem) {
    return applyMeridiem(hour, meridiem);
  }
  if (endMeridiem) {
    const endHour = applyMeridiem(Number(endHourText), endMeridiem);
    const afternoonHour = applyMeridiem(hour, 'p');
    return afternoonHour <= endHour ? afternoonHour : hour;
  }
  if (hour > LAST_AMBIGUOUS_HOUR || hourText.startsWith('0')) {
    return hour;
  }
  if (hour < FIRST_AMBIGUOUS_HOUR) {
    return applyMeridiem(hour, 'p');
  }
  return isTwentyFourHourFile ? hour : undefined;
}

/** Reads the start of `text` as "HH:mm". `zoneText` is what follows the time, such as "CT". */
export function parseTime(
  text: string,
  isTwentyFourHourFile: boolean,
): Parsed<{ time: string; zoneText?: string }> {
  if (isPlaceholder(text)) {
    return { time: '', problem: { code: 'missing_time' } };
  }
  const unreadableTime = {
    time: '',
    problem: { code: 'unreadable_time', value: text },
  } as const;
  const match = TIME_RANGE.exec(text.replace(/^(12(:00)? ?)?noon/i, '12 pm'));
  if (!match) {
    return unreadableTime;
  }
  const hour = resolveHour(match, isTwentyFourHourFile);
  const minute = match[2] ?? '00';
  const zoneText = match[7].replace(/[()]/g, '').trim();
  // An ambiguous time is drafted as the evening one, for the user to confirm.
  const draftHour = hour ?? applyMeridiem(Number(match[1]), 'p');
  if (
    draftHour > 23 ||
    Number(minute) > 59 ||
    (zoneText && !findNamedTimeZone(zoneText))
  ) {
    return unreadableTime;
  }
  return {
    time: `${String(draftHour).padStart(2, '0')}:${minute}`,
    zoneText,
    problem:
      hour === undefined ? { code: 'ambiguous_time', value: text } : undefined,
  };
}

/** Returns the IANA zone for its own name, or for a US label such as "CT" or "Central Time". */
export function findNamedTimeZone(text: string): string | undefined {
  const label = text.replace(ZONE_LABEL_SUFFIX, '');
  return (
    ZONES_BY_LABEL.find(([, pattern]) => pattern.test(label))?.[0] ??
    moment.tz.zone(text)?.name
  );
}
