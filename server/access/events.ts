import { sql, type RawBuilder } from 'kysely';

import { ACTIVE_ATTENDANCE_STATUSES } from '@contract/events';
import {
  canListUser,
  isAvailableTo,
  isMinorUser,
  type UserIdOperand,
  type Viewer,
} from './predicates';

/** Array of `userId` and the minors whose events that user sees as a guardian. */
export function selectFamilyIds(userId: UserIdOperand): RawBuilder<string[]> {
  return sql<string[]>`array(
    select ${userId}::uuid
    union all
    select minor_id from guardianships where guardian_id = ${userId})`;
}

/**
 * Whether the viewer may read the row of `events` in the enclosing query.
 * Blocking a guardian does not hide the events that their minor attends or is
 * invited to. Finding or joining an event takes `isAvailableTo` instead.
 */
export function canViewEvent(
  viewer: Viewer,
  hostAlias: string,
): RawBuilder<boolean> {
  const activeStatuses = ACTIVE_ATTENDANCE_STATUSES.map(status =>
    sql.lit(status),
  );
  return sql<boolean>`(${isAvailableTo(viewer, hostAlias)} or exists (
    select from guardianships as ward
    where ward.guardian_id = ${viewer.userId}
      and ${isAvailableTo({ userId: sql.ref('ward.minorId') }, hostAlias)}
      and (exists (
        select from attendances as seat
        where seat.event_id = events.id and seat.user_id = ward.minor_id
          and seat.status in (${sql.join(activeStatuses)}))
      or exists (
        select from invitations as offer
        where offer.event_id = events.id and offer.invitee_id = ward.minor_id))))`;
}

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
