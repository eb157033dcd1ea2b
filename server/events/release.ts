import { sql } from 'kysely';

import { getEventStatus, isFrozen } from '@contract/eventRules';
import { isBlockedBetween, selectHouseholdIds } from '../access';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { acquireAdvisoryLock } from '../db/locks';
import { deleteNearbyAlerts } from '../notifications/deleteNotifications';
import { IS_ACTIVE_ATTENDANCE } from './attendances';
import { cancelLockedEvents } from './cancelEvent';
import { lockEvents, lockSeries } from './locks';
import { isHostOf } from './permissions';
import { promoteWaitlist, updateCounts } from './seats';
import type { EventRow } from './tables';

function filterMutableEvents(context: Context, events: EventRow[]): EventRow[] {
  const now = context.clock.now();
  return events.filter(event => !isFrozen(getEventStatus(event, now)));
}

/**
 * Prepares the deletion or suspension of `userIds`: cancels what they host,
 * deletes their attendances, and passes their seats down the waitlists. Call
 * it before taking any other lock in `transaction`.
 */
export async function releaseUsers(
  transaction: Transaction,
  context: Context,
  userIds: string[],
): Promise<void> {
  // Two deletions cascade over shared rows in no fixed order, so they run one at a time.
  await acquireAdvisoryLock(transaction, 'release_users');
  await sql`select from users where id = any(${userIds}) order by id for no key update`.execute(
    transaction,
  );
  const events = await lockEvents(
    transaction,
    sql`select id from events where host_id = any(${userIds}) or child_id = any(${userIds})
      union all
      select event_id from attendances where user_id = any(${userIds})`,
  );
  const isHosted = (event: EventRow) =>
    userIds.some(userId => isHostOf({ userId }, event));
  const hosted = events.filter(isHosted);
  const attended = events.filter(event => !isHosted(event));

  await transaction
    .deleteFrom('attendances')
    .where('userId', 'in', userIds)
    .execute();
  await cancelLockedEvents(
    transaction,
    context,
    filterMutableEvents(context, hosted),
  );
  await sql`delete from event_listings where event_id = any(${hosted.map(event => event.id)})`.execute(
    transaction,
  );
  await updateCounts(transaction, events);
  await promoteWaitlist(
    transaction,
    context,
    filterMutableEvents(context, attended),
  );
}

/**
 * Ends the attendances between two households, telling neither.
 * Call it right after `expandBlocks`.
 */
export async function releaseBlockedAttendances(
  transaction: Transaction,
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const memberIds = sql`array${selectHouseholdIds(blockerId)} || array${selectHouseholdIds(blockedId)}`;
  // Events without such an attendance are locked too, because a join may be under way.
  const { rows: lockedEvents } = await sql<{ id: string }>`
    select id from events
    where host_id = any(${memberIds}) and end_at > ${context.clock.now()} and cancelled_at is null
    order by id for no key update`.execute(transaction);
  const { rows: releasedEvents } = await sql<EventRow>`
    with released as (
      delete from attendances
      where user_id = any(${memberIds}) and event_id = any(${lockedEvents.map(event => event.id)})
        and ${IS_ACTIVE_ATTENDANCE}
        and (select ${isBlockedBetween(sql.ref('events.hostId'), sql.ref('attendances.userId'))}
          from events where events.id = event_id)
      returning event_id)
    select * from events where id in (table released)`.execute(transaction);
  await promoteWaitlist(transaction, context, releasedEvents);
}

/** Deletes an event, with the rest of its series, for a moderator. Attendees are told that it is cancelled. */
export async function removeEvent(
  transaction: Transaction,
  context: Context,
  eventId: string,
): Promise<void> {
  const events = await lockSeries(transaction, eventId);
  await cancelLockedEvents(
    transaction,
    context,
    filterMutableEvents(context, events),
  );
  const eventIds = events.map(event => event.id);
  await deleteNearbyAlerts(transaction, eventIds);
  await sql`delete from events where id = any(${eventIds})`.execute(
    transaction,
  );
}
