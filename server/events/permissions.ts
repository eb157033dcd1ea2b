import { getEventStatus, isFrozen } from '@contract/eventRules';
import { canViewEvent } from '../access';
import type { Actor } from '../auth/actor';
import type { Database } from '../db/database';
import { ApiError, createNotFoundError } from '../http/errors';
import type { EventRow } from './tables';

/** A post that a parent made for a child is run from either profile. */
export function isHostOf(
  actor: Pick<Actor, 'userId'>,
  event: Pick<EventRow, 'hostId' | 'childId'>,
): boolean {
  return event.hostId === actor.userId || event.childId === actor.userId;
}

/** Throws a 404 if the event is absent or hidden from `actor`. */
export async function requireVisibleEvent(
  db: Database,
  actor: Actor,
  eventId: string,
  isVisible: typeof canViewEvent = canViewEvent,
): Promise<EventRow> {
  return db
    .selectFrom('events')
    .innerJoin('users as host', 'host.id', 'events.hostId')
    .selectAll('events')
    .where('events.id', '=', eventId)
    .where(isVisible(actor, 'host'))
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function requireHost(actor: Actor, event: EventRow): void {
  if (!isHostOf(actor, event)) {
    throw new ApiError(403, 'events.errors.host_only');
  }
}

export async function requireHostedEvent(
  db: Database,
  actor: Actor,
  eventId: string,
): Promise<EventRow> {
  const event = await requireVisibleEvent(db, actor, eventId);
  requireHost(actor, event);
  return event;
}

/** Throws a 409 if `event` is past or cancelled. */
export function requireMutableEvent(event: EventRow, now: Date): void {
  const status = getEventStatus(event, now);
  if (isFrozen(status)) {
    throw new ApiError(409, `events.errors.event_${status}`);
  }
}
