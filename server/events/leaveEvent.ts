import { sql } from 'kysely';

import type { AttendanceRequest } from '@contract/eventRequests';
import { isActiveAttendance } from '@contract/eventRules';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import {
  endAttendances,
  IS_ACTIVE_ATTENDANCE,
  listAttendances,
  selectKeys,
  type AttendanceKey,
} from './attendances';
import { getDatesInScope, lockAttendees, lockEvent } from './locks';
import { notifyHost } from './notify';
import { requireMutableEvent } from './permissions';
import { promoteWaitlist } from './seats';
import type { EventRow } from './tables';

/** Throws a 409 if the event is past or cancelled. */
async function lockAttendeesAndDates(
  transaction: Transaction,
  context: Context,
  actor: Actor,
  eventId: string,
  { scope, attendeeIds }: AttendanceRequest,
): Promise<{ userIds: string[]; dates: EventRow[] }> {
  const users = await lockAttendees(transaction, actor, attendeeIds);
  const locked = await lockEvent(transaction, actor, eventId);
  const now = context.clock.now();
  requireMutableEvent(locked.event, now);
  return {
    userIds: users.map(user => user.id),
    dates: getDatesInScope(locked, scope, now),
  };
}

/** Returns those of `keys` that had an open invitation. */
async function markDeclined(
  transaction: Transaction,
  keys: AttendanceKey[],
): Promise<AttendanceKey[]> {
  const { rows } = await sql<AttendanceKey>`
    update invitations set is_declined = true
    from ${selectKeys(keys)}
    where invitations.event_id = key.event_id and invitee_id = key.user_id and not is_declined
      and not exists (
        select from attendances
        where attendances.event_id = key.event_id and attendances.user_id = key.user_id
          and ${IS_ACTIVE_ATTENDANCE})
    returning key.event_id, key.user_id`.execute(transaction);
  return rows;
}

/** Releases a seat, a request or a waitlist position. Repeating it changes nothing. */
export async function leaveEvent(
  context: Context,
  actor: Actor,
  eventId: string,
  request: AttendanceRequest,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    const { userIds, dates } = await lockAttendeesAndDates(
      transaction,
      context,
      actor,
      eventId,
      request,
    );
    const attendances = await listAttendances(transaction, dates, userIds);
    const active = attendances.filter(({ status }) =>
      isActiveAttendance(status),
    );
    const seated = attendances.filter(({ status }) => status === 'joined');
    await endAttendances(transaction, active, 'left');
    await markDeclined(transaction, active);
    await notifyHost(transaction, context, 'left', dates, seated);
    await promoteWaitlist(transaction, context, dates);
  });
}

/** Tells the host once. The invitee can still join. */
export async function declineInvitation(
  context: Context,
  actor: Actor,
  eventId: string,
  request: AttendanceRequest,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    const { userIds, dates } = await lockAttendeesAndDates(
      transaction,
      context,
      actor,
      eventId,
      request,
    );
    const declined = await markDeclined(
      transaction,
      dates.flatMap(date =>
        userIds.map(userId => ({ eventId: date.id, userId })),
      ),
    );
    await notifyHost(transaction, context, 'declined', dates, declined);
  });
}
