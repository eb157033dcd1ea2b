import { sql, type RawBuilder } from 'kysely';

import {
  canListUser,
  isAvailableTo,
  isMinorUser,
  type Viewer,
} from './predicates';

/**
 * Whether a host's attendee list may show the user. A child stays on it until
 * the event is past or cancelled, and then only while the host is in their circle.
 */
export function canListAttendee(
  host: Viewer,
  userAlias: string,
  isEventFrozen: boolean,
  now: Date,
): RawBuilder<boolean> {
  return isEventFrozen
    ? canListUser(host, userAlias, now)
    : isAvailableTo(host, userAlias);
}

/**
 * Availability posts, and events posted by or for a minor, have no public page.
 * The enclosing query must have the `events` table.
 */
export function isPublicEvent(
  hostAlias: string,
  now: Date,
): RawBuilder<boolean> {
  return sql<boolean>`(events.type <> 'sub_available' and events.child_id is null
    and ${sql.ref(`${hostAlias}.suspendedAt`)} is null and not ${isMinorUser(hostAlias, now)})`;
}
