import { sql } from 'kysely';

import type { Context } from '../context';
import type { Transaction } from '../db/database';
import type { AttendanceKey } from './attendances';
import { notifyAttendees, notifyHost } from './notify';
import type { EventRow } from './tables';

/**
 * Gives the free seats of `events`, which the caller has locked, to the front
 * of each queue, and stores the counts. Returns who was seated. This is the
 * only way to a seat: a plain join also enters the queue first.
 */
export async function assignSeats(
  transaction: Transaction,
  events: EventRow[],
): Promise<AttendanceKey[]> {
  const eventIds = events.map(event => event.id);
  const { rows: seated } = await sql<AttendanceKey>`
    update attendances set
      status = 'joined',
      tryout_number = coalesce(tryout_number, events.last_tryout_number + queue.new_number_count)
    from events, lateral (
      select user_id,
        count(*) filter (where tryout_number is null) over (order by queue_number) as new_number_count
      from attendances
      where event_id = events.id and status = 'waitlisted'
      order by queue_number
      limit events.capacity - (select count(*) from attendances where event_id = events.id and status = 'joined')
    ) as queue
    where events.id = any(${eventIds}) and not events.is_filled
      and attendances.event_id = events.id and attendances.user_id = queue.user_id
    returning attendances.event_id, attendances.user_id`.execute(transaction);
  await updateCounts(transaction, events);
  return seated;
}

export async function updateCounts(
  transaction: Transaction,
  events: EventRow[],
): Promise<void> {
  await sql`
    update events set (attendee_count, waitlist_count, last_tryout_number) = (
      select
        count(*) filter (where status = 'joined'),
        count(*) filter (where status = 'waitlisted'),
        greatest(events.last_tryout_number, max(tryout_number))
      from attendances where event_id = events.id)
    where id = any(${events.map(event => event.id)})`.execute(transaction);
}

/** Calls `assignSeats`, and notifies those who came off the waitlist and their host. */
export async function promoteWaitlist(
  transaction: Transaction,
  context: Context,
  events: EventRow[],
): Promise<void> {
  if (events.length === 0) {
    return;
  }
  const seated = await assignSeats(transaction, events);
  await notifyAttendees(transaction, context, 'promoted', events, seated);
  await notifyHost(transaction, context, 'joined', events, seated);
}
