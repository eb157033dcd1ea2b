import ICAL from 'ical.js';

import { formatVenue } from '@contract/eventRules';
import type { EventRow } from './tables';

// RFC 5545 allows 75 octets in a line, and ical.js does not count the space that starts a folded one.
ICAL.foldLength = 74;

const LINE_BREAK = '\r\n';

/** The columns of `events` that `buildCalendarEntry` reads. */
export const CALENDAR_COLUMNS = [
  'id',
  'revision',
  'startAt',
  'endAt',
  'title',
  'description',
  'placeName',
  'address',
  'cancelledAt',
] as const;

export interface CalendarEntry {
  /** A UUID, which needs no escaping. */
  id: string;
  sequence?: number;
  start: Date;
  /** An entry without an end lasts for the UTC day of `start`. */
  end: Date | null;
  summary: string;
  description?: string;
  location: string;
  url?: string;
  status?: 'CONFIRMED' | 'TENTATIVE' | 'CANCELLED';
}

/** The UID is the event's id, so that a calendar app updates an entry instead of adding it twice. */
export function buildCalendarEntry(
  event: Pick<EventRow, (typeof CALENDAR_COLUMNS)[number]>,
): CalendarEntry {
  return {
    id: event.id,
    sequence: event.revision,
    start: event.startAt,
    end: event.endAt,
    summary: event.title,
    description: event.description,
    location: formatVenue(event),
    status: event.cancelledAt ? 'CANCELLED' : 'CONFIRMED',
  };
}

/** Returns the escaped and folded line of a property, or '' if `value` is empty. */
function formatProperty(
  name: string,
  type: string,
  value: string = '',
): string {
  // ical.js escapes a line feed, but not a carriage return.
  const property = [name, {}, type, value.replace(/\r\n?/g, '\n')];
  return (
    value && ICAL.stringify.property(property, ICAL.design.icalendar, false)
  );
}

/** Reuses the line of an equal text, since the dates of a series repeat their title, place and description. */
function createTextFormatter(name: string): (text?: string) => string {
  const linesByText = new Map<string | undefined, string>();
  return text => {
    const line = linesByText.get(text) ?? formatProperty(name, 'text', text);
    linesByText.set(text, line);
    return line;
  };
}

/** Such as "20270710T130000Z". */
function formatUtcTime(instant: Date): string {
  return instant.toISOString().replace(/[-:]|\.\d+/g, '');
}

function formatTimeRange({ start, end }: CalendarEntry): string {
  return end
    ? `DTSTART:${formatUtcTime(start)}${LINE_BREAK}DTEND:${formatUtcTime(end)}`
    : `DTSTART;VALUE=DATE:${formatUtcTime(start).split('T')[0]}`;
}

function formatComponent(name: string, lines: string[]): string {
  return [`BEGIN:${name}`, ...lines.filter(Boolean), `END:${name}`].join(
    LINE_BREAK,
  );
}

/** `name` titles a subscribed calendar. */
export function formatCalendarFile(
  entries: CalendarEntry[],
  now: Date,
  name: string = '',
): string {
  const stampLine = `DTSTAMP:${formatUtcTime(now)}`;
  const formatSummary = createTextFormatter('summary');
  const formatLocation = createTextFormatter('location');
  const formatDescription = createTextFormatter('description');
  const events = entries.map(entry =>
    formatComponent('VEVENT', [
      `UID:${entry.id}`,
      `SEQUENCE:${entry.sequence ?? 0}`,
      stampLine,
      formatTimeRange(entry),
      formatSummary(entry.summary),
      formatLocation(entry.location),
      formatDescription(entry.description),
      formatProperty('url', 'uri', entry.url),
      entry.status ? `STATUS:${entry.status}` : '',
    ]),
  );
  const calendar = formatComponent('VCALENDAR', [
    'VERSION:2.0',
    'PRODID:-//Full Nine//Full Nine//EN',
    formatProperty('name', 'unknown', name),
    formatProperty('x-wr-calname', 'unknown', name),
    ...events,
  ]);
  return calendar + LINE_BREAK;
}
