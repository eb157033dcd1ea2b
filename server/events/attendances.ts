import { sql, type RawBuilder } from 'kysely';

import {
  ACTIVE_ATTENDANCE_STATUSES,
  type AttendanceStatus,
} from '@contract/events';
import type { Transaction } from '../db/database';
import type { EventRow } from './tables';

export interface AttendanceKey {
  eventId: string;
  userId: string;
}

interface Attendance extends AttendanceKey {
  status: AttendanceStatus;
}

export const IS_ACTIVE_ATTENDANCE = sql<boolean>`attendances.status in (${sql.join(
  ACTIVE_ATTENDANCE_STATUSES.map(status => sql.lit(status)),
)})`;

/** Table of `keys` named `key`, whose `position` column keeps their order. */
export function selectKeys(keys: AttendanceKey[]): RawBuilder<unknown> {
  return sql`unnest(${keys.map(key => key.eventId)}::uuid[], ${keys.map(key => key.userId)}::uuid[])
    with ordinality as key (event_id, user_id, position)`;
}

/** Returns the attendances of `events` in queue order, for `userIds` or for everyone. */
export function listAttendances(
  transaction: Transaction,
  events: EventRow[],
  userIds?: string[],
): Promise<Attendance[]> {
  const query = transaction
    .selectFrom('attendances')
    .select(['eventId', 'userId', 'status'])
    .where(sql<boolean>`event_id = any(${events.map(event => event.id)})`)
    .orderBy('queueNumber');
  return (userIds ? query.where('userId', 'in', userIds) : query).execute();
}

/** Adds `keys` to the back of the queue. An approved request keeps its `requestedAt`. */
export async function enqueueAttendances(
  transaction: Transaction,
  keys: AttendanceKey[],
  status: 'pending' | 'waitlisted',
  now: Date,
): Promise<void> {
  if (keys.length === 0) {
    return;
  }
  await sql`
    insert into attendances (event_id, user_id, status, requested_at)
    select key.event_id, key.user_id, ${status}, ${now} from ${selectKeys(keys)}
    order by key.position
    on conflict (event_id, user_id) do update set
      status = excluded.status,
      queue_number = excluded.queue_number,
      requested_at = case when attendances.status = 'pending'
        then attendances.requested_at else excluded.requested_at end`.execute(
    transaction,
  );
}

/** Ending an accepted response reopens its post. The caller then passes the events to `assignSeats`. */
export async function endAttendances(
  transaction: Transaction,
  keys: AttendanceKey[],
  status: 'left' | 'removed',
): Promise<void> {
  await sql`
    with reopened as (
      update events set is_filled = false
      from ${selectKeys(keys)} join attendances using (event_id, user_id)
      where events.id = key.event_id and attendances.is_accepted)
    update attendances set status = ${status}, is_checked_in = false, is_accepted = false
    from ${selectKeys(keys)}
    where attendances.event_id = key.event_id and attendances.user_id = key.user_id`.execute(
    transaction,
  );
}
