import ICAL from 'ical.js';

import { formatVenue } from '@contract/eventRules';
import type { EventRow } from './tables';

// RFC 5545 allows 75 octets in a line, and ical.js does not count the space that starts a folded one.
ICAL.foldLength = 74;

export interface CalendarEntry {
  id: string;
  sequence?: number;
  stamp: Date;
  start: Date;
  /** An entry without an end lasts for the UTC day of `start`. */
  end: Date | null;
  summary: string;
  description?: string;
  location: string;
  url?: string;
  status?: 'CONFIRMED' | 'TENTATIVE' | 'CANCELLED';
}

/** A property in jCal (RFC 7265). */
type Property = [
  name: string,
  parameters: object,
  type: string,
  value: unknown,
];

/** The UID is the event's id, so that a calendar app updates an entry instead of adding it twice. */
export function buildCalendarEntry(event: EventRow, now: Date): CalendarEntry {
  return {
    id: event.id,
    sequence: event.revision,
    stamp: now,
    start: event.startAt,
    end: event.endAt,
    summary: event.title,
    description: event.description,
    location: formatVenue(event),
    status: event.cancelledAt ? 'CANCELLED' : 'CONFIRMED',
  };
}

/** ical.js escapes a line feed, but not a carriage return. */
function buildTextProperty(name: string, text: string = ''): Property {
  return [name, {}, 'text', text.replace(/\r\n?/g, '\n')];
}

function buildComponent(
  name: string,
  properties: Property[],
  children: unknown[] = [],
): unknown[] {
  return [name, properties.filter(([, , , value]) => value !== ''), children];
}

function listTimeProperties({ start, end }: CalendarEntry): Property[] {
  return end
    ? [buildTimeProperty('dtstart', start), buildTimeProperty('dtend', end)]
    : [['dtstart', {}, 'date', start.toISOString().split('T')[0]]];
}

function buildTimeProperty(name: string, instant: Date): Property {
  return [name, {}, 'date-time', instant.toISOString().replace(/\.\d+/, '')];
}

/** `name` titles a subscribed calendar. */
export function formatCalendarFile(
  entries: CalendarEntry[],
  name: string = '',
): string {
  const events = entries.map(entry =>
    buildComponent('vevent', [
      buildTextProperty('uid', entry.id),
      ['sequence', {}, 'integer', entry.sequence ?? 0],
      buildTimeProperty('dtstamp', entry.stamp),
      ...listTimeProperties(entry),
      buildTextProperty('summary', entry.summary),
      buildTextProperty('location', entry.location),
      buildTextProperty('description', entry.description),
      ['url', {}, 'uri', entry.url ?? ''],
      buildTextProperty('status', entry.status),
    ]),
  );
  return ICAL.stringify(
    buildComponent(
      'vcalendar',
      [
        buildTextProperty('version', '2.0'),
        buildTextProperty('prodid', '-//Full Nine//Full Nine//EN'),
        ['name', {}, 'unknown', name],
        ['x-wr-calname', {}, 'unknown', name],
      ],
      events,
    ),
  );
}
