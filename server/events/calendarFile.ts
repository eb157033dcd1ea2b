import ical, { ICalEventStatus, type ICalEventData } from 'ical-generator';

import { formatVenue } from '@contract/eventRules';
import type { EventRow } from './tables';

/** The UID is the event's id, so that a calendar app updates an entry instead of adding it twice. */
export function buildCalendarEntry(event: EventRow, now: Date): ICalEventData {
  return {
    id: event.id,
    sequence: event.revision,
    stamp: now,
    start: event.startAt,
    end: event.endAt,
    summary: event.title,
    description: event.description || null,
    location: formatVenue(event),
    status: event.cancelledAt
      ? ICalEventStatus.CANCELLED
      : ICalEventStatus.CONFIRMED,
  };
}

/** `name` titles a subscribed calendar. */
export function formatCalendarFile(
  entries: ICalEventData[],
  name?: string,
): string {
  return ical({
    name,
    prodId: { company: 'Full Nine', product: 'Full Nine' },
    events: entries,
  }).toString();
}
