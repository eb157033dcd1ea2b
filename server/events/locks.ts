/**
 * Every write locks its users first and its events second, each in id order,
 * so that no two of these transactions wait on each other.
 */
import { sql, type Expression } from 'kysely';

import type { EventScope } from '@contract/eventRequests';
import { getEventStatus, isFrozen } from '@contract/eventRules';
import { isAvailableTo } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { createNotFoundError } from '../http/errors';
import {
  requireHost,
  requireMutableEvent,
  requireVisibleEvent,
} from './permissions';
import type { EventRow } from './tables';

interface LockedUser {
  id: string;
  managerId: string | null;
  birthYear: number | null;
}

interface LockedEvent {
  event: EventRow;
  /** Every date of its series in series order, or the event alone. */
  allDates: EventRow[];
}

/** Holds off the deletion or suspension of `userIds`. Throws a 404 if one came first. */
export async function lockUsers(
  transaction: Transaction,
  userIds: string[],
): Promise<LockedUser[]> {
  const users = await transaction
    .selectFrom('users')
    .select(['id', 'managerId', 'birthYear'])
    .where('id', 'in', userIds)
    .where('suspendedAt', 'is', null)
    .orderBy('id')
    .forShare()
    .execute();
  if (users.length < new Set(userIds).size) {
    throw createNotFoundError();
  }
  return users;
}

/** Like `lockUsers`. Throws a 404 unless each of `attendeeIds` is the actor or a profile that the actor runs. */
export async function lockAttendees(
  transaction: Transaction,
  actor: Actor,
  attendeeIds: string[] = [actor.userId],
): Promise<LockedUser[]> {
  const users = await lockUsers(transaction, attendeeIds);
  if (!users.every(user => [user.id, user.managerId].includes(actor.userId))) {
    throw createNotFoundError();
  }
  return users;
}

/** `eventIds` is a subquery with one column of ids. */
export function lockEvents(
  transaction: Transaction,
  eventIds: Expression<unknown>,
): Promise<EventRow[]> {
  return transaction
    .selectFrom('events')
    .selectAll()
    .where(sql<boolean>`id = any(array(${eventIds}))`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Locks and returns every date of the event's series in series order, or the event alone. */
export async function lockSeries(
  transaction: Transaction,
  eventId: string,
): Promise<EventRow[]> {
  const dates = await lockEvents(
    transaction,
    sql`select id from events
      where id = ${eventId} or series_id = (select series_id from events where id = ${eventId})`,
  );
  return dates.sort((first, second) => first.seriesIndex - second.seriesIndex);
}

/** Visibility is read after the lock, so that it sees a concurrent block. */
export async function lockEvent(
  transaction: Transaction,
  actor: Actor,
  eventId: string,
): Promise<LockedEvent> {
  const allDates = await lockSeries(transaction, eventId);
  return {
    event: await requireVisibleEvent(
      transaction,
      actor,
      eventId,
      isAvailableTo,
    ),
    allDates,
  };
}

/** Like `lockEvent`, for the host of an event that is neither past nor cancelled. */
export async function lockHostedEvent(
  transaction: Transaction,
  context: Context,
  actor: Actor,
  eventId: string,
): Promise<LockedEvent> {
  const locked = await lockEvent(transaction, actor, eventId);
  requireHost(actor, locked.event);
  requireMutableEvent(locked.event, context.clock.now());
  return locked;
}

/** Returns the addressed date, then the later dates in `scope` that can still change. */
export function getDatesInScope(
  { event, allDates }: LockedEvent,
  scope: EventScope,
  now: Date,
): EventRow[] {
  const laterDates = allDates.filter(
    date =>
      date.seriesIndex > event.seriesIndex &&
      !isFrozen(getEventStatus(date, now)),
  );
  return scope === 'series' ? [event, ...laterDates] : [event];
}
