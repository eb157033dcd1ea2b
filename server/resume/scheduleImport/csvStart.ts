import moment from 'moment-timezone';

import type { CsvRow } from './csvTable';
import { chooseDate, detectDateOrder, findDateCandidates } from './dates';
import type { Parsed, ReadSettings } from './entry';
import {
  findNamedTimeZone,
  isTwentyFourHourTime,
  parseTime,
  splitDateCell,
  type DateCellParts,
} from './times';

/** A spreadsheet writes a date without a time as midnight. */
const MIDNIGHT = /^(0?0:00(:00)?|12:00(:00)? ?am)$/i;

type Start = Parsed<{ startAt: string }>;

function getStartParts({ cells }: CsvRow): DateCellParts {
  const parts = splitDateCell(cells.date);
  const weekday = /^[a-z]{3,}\.?$/i.test(cells.weekday) ? cells.weekday : '';
  const dateText = parts.dateText && `${weekday} ${parts.dateText}`.trim();
  if (cells.time) {
    const timeParts = splitDateCell(cells.time);
    const hasOwnDate = /\d[/.-]\d+[/.-]\d/.test(timeParts.dateText);
    return hasOwnDate
      ? { ...timeParts, dateText }
      : { dateText, timeText: cells.time };
  }
  const isDateOnly = MIDNIGHT.test(parts.timeText) && !parts.utcOffset;
  return isDateOnly ? { dateText, timeText: '' } : { ...parts, dateText };
}

/** A label that the home zone itself uses means that zone, so "MST" is right in Arizona. */
function applyTimeZone(
  local: string,
  zoneText: string,
  homeTimeZone: string,
): Start {
  if (
    !zoneText ||
    zoneText.toUpperCase() === moment.tz(local, homeTimeZone).zoneAbbr()
  ) {
    return { startAt: local };
  }
  const timeZone = findNamedTimeZone(zoneText);
  return timeZone
    ? { startAt: moment.tz(local, timeZone).toISOString() }
    : {
        startAt: local,
        problem: { code: 'unknown_time_zone', value: zoneText },
      };
}

/** Reads the start of each row. The rows together settle the date order and the clock. */
export function parseStarts(rows: CsvRow[], settings: ReadSettings): Start[] {
  const allParts = rows.map(getStartParts);
  const allCandidates = allParts.map(parts =>
    findDateCandidates(parts.dateText, settings),
  );
  const dateOrder = settings.dateOrder ?? detectDateOrder(allCandidates);
  const isTwentyFourHourFile = allParts.some(parts =>
    isTwentyFourHourTime(parts.timeText),
  );

  return allParts.map(({ timeText, utcOffset }, index) => {
    const { date, problem: dateProblem } = chooseDate(
      allCandidates[index],
      dateOrder,
    );
    const {
      time,
      zoneText,
      problem: timeProblem,
    } = parseTime(timeText, isTwentyFourHourFile);
    if (!date || !time) {
      return { startAt: date, problem: dateProblem ?? timeProblem };
    }
    const local = `${date}T${time}`;
    const start: Start = utcOffset
      ? { startAt: local + utcOffset }
      : applyTimeZone(
          local,
          zoneText || rows[index].cells.timeZone,
          settings.homeTimeZone,
        );
    return { problem: timeProblem, ...start };
  });
}
