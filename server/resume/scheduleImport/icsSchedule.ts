import ICAL from 'ical.js';
import * as v from 'valibot';

import { latitudeSchema, longitudeSchema } from '@contract/common';
import { isIsoDate, isIsoDateTime } from '@contract/time';
import { ApiError } from '../../http/errors';
import {
  assertEntryCount,
  cleanText,
  type Parsed,
  type Problem,
  type ReadSettings,
  type ScheduleEntry,
} from './entry';
import { findRecurrenceProblem, listOccurrences } from './icsRecurrence';
import { assignTimeZones } from './icsTimeZones';
import { isCancelled, parseTitle } from './matchup';
import { findNamedTimeZone } from './times';

/** Some apps write 0;0 for a place that they could not locate. */
const geoSchema = v.pipe(
  v.tuple([latitudeSchema, longitudeSchema]),
  v.check(([lat, lng]) => lat !== 0 || lng !== 0),
);

type Occurrence = Parsed<{
  startAt: string;
  /** The original start of an occurrence of a series, which stays the same when it is moved. */
  recurrenceId?: string;
}>;

/** Trailing spaces stay only before a folded line, where they belong to the value. */
function trimLines(text: string): string {
  return text
    .trim()
    .split(/\r\n?|\n/)
    .map((line, index, lines) =>
      /^[ \t]+\S/.test(lines[index + 1] ?? '') ? line : line.trimEnd(),
    )
    .join('\r\n');
}

function parseCalendars(text: string): ICAL.Component[] {
  try {
    const parsed = ICAL.parse(trimLines(text));
    const calendars = typeof parsed[0] === 'string' ? [parsed] : parsed;
    return calendars.map((calendar: unknown[]) => new ICAL.Component(calendar));
  } catch {
    throw new ApiError(400, 'resume.errors.unreadable_calendar');
  }
}

function getText(component: ICAL.Component, propertyName: string): string {
  const property = component.getFirstProperty(propertyName);
  return property ? cleanText(String(property.jCal[3] ?? '')) : '';
}

function formatStart(time: ICAL.Time): string {
  return time.isDate ? time.toString() : time.toJSDate().toISOString();
}

/** Checks the text of DTSTART, because ical.js rolls 30 February over into March. */
function findStartProblem(event: ICAL.Component): Problem | undefined {
  const value = getText(event, 'dtstart');
  if (!value) {
    return { code: 'missing_date' };
  }
  return isIsoDateTime(value) || isIsoDate(value)
    ? undefined
    : { code: 'unreadable_date', value };
}

function readOccurrences(
  event: ICAL.Component,
  floatingTimeZone: string,
  shouldExpand: boolean,
): Occurrence[] {
  const startProblem =
    findStartProblem(event) ?? assignTimeZones(event, floatingTimeZone);
  if (startProblem) {
    return [{ startAt: '', problem: startProblem }];
  }
  const details = new ICAL.Event(event, { exceptions: [] });
  const { startDate, recurrenceId } = details;
  const problem = findRecurrenceProblem(event);
  if (problem || !shouldExpand || !details.isRecurring()) {
    return [
      {
        startAt: formatStart(startDate),
        recurrenceId: recurrenceId ? formatStart(recurrenceId) : undefined,
        problem,
      },
    ];
  }
  return listOccurrences(event, startDate)
    .map(formatStart)
    .map(startAt => ({ startAt, recurrenceId: startAt }));
}

/** ical.js decodes values on first use, and throws a plain Error for a malformed one. */
function tryReadOccurrences(
  ...parameters: Parameters<typeof readOccurrences>
): Occurrence[] {
  try {
    return readOccurrences(...parameters);
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    return [{ startAt: '', problem: { code: 'unsupported_repeat' } }];
  }
}

interface CalendarEntry extends ScheduleEntry {
  /** UID and original start: shared by an occurrence and the event that overrides it. */
  occurrenceKey: string;
  isOverride: boolean;
}

function readEvent(
  event: ICAL.Component,
  row: number,
  floatingTimeZone: string,
): CalendarEntry[] {
  const title = getText(event, 'summary');
  const matchup = parseTitle(title);
  const eventProblem: Problem | undefined = [
    title,
    getText(event, 'status'),
  ].some(isCancelled)
    ? { code: 'cancelled' }
    : matchup.problem;
  const geo = v.safeParse(geoSchema, event.getFirstProperty('geo')?.jCal[3]);
  const [lat, lng] = geo.success ? geo.output : [null, null];
  // A series that is no game is reported once, not for each of its dates.
  const isGame = !eventProblem && matchup.opponent !== '';

  return tryReadOccurrences(event, floatingTimeZone, isGame).map(
    ({ startAt, recurrenceId, problem }) => {
      const occurrenceKey = `${getText(event, 'uid') || startAt} ${recurrenceId ?? ''}`;
      const timeProblem: Problem | undefined = startAt.includes('T')
        ? undefined
        : { code: 'missing_time' };
      return {
        row,
        text: title,
        occurrenceKey,
        isOverride: event.hasProperty('recurrence-id'),
        // Some apps number their UIDs from 1 in every file, so the opponent is part of the identity.
        identity: `${occurrenceKey} ${matchup.opponent}`,
        draft: {
          opponent: matchup.opponent,
          startAt,
          placeName: getText(event, 'location') || (matchup.placeName ?? ''),
          homeAway: matchup.homeAway ?? 'neutral',
          lat,
          lng,
        },
        problem: eventProblem ?? problem ?? timeProblem,
      };
    },
  );
}

export function readIcsSchedule(
  text: string,
  { homeTimeZone }: ReadSettings,
): ScheduleEntry[] {
  const events = parseCalendars(text).flatMap(calendar =>
    calendar.getAllSubcomponents('vevent'),
  );
  const entries: CalendarEntry[] = [];
  for (const [index, event] of events.entries()) {
    const calendarTimeZone = findNamedTimeZone(
      getText(event.parent, 'x-wr-timezone'),
    );
    entries.push(
      ...readEvent(event, index + 1, calendarTimeZone ?? homeTimeZone),
    );
    assertEntryCount(entries.length);
  }
  const overriddenKeys = new Set(
    entries.filter(entry => entry.isOverride).map(entry => entry.occurrenceKey),
  );
  return entries.filter(
    entry => entry.isOverride || !overriddenKeys.has(entry.occurrenceKey),
  );
}
