import type { EventScope } from '@contract/eventRequests';
import { isActiveAttendance } from '@contract/eventRules';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import {
  endAttendances,
  enqueueAttendances,
  listAttendances,
  type AttendanceKey,
} from '../events/attendances';
import { getDatesInScope, lockHostedEvent } from '../events/locks';
import { notifyAttendees } from '../events/notify';
import { requireHostedEvent, requireMutableEvent } from '../events/permissions';
import { assignSeats, promoteWaitlist } from '../events/seats';
import { ApiError } from '../http/errors';

/** Seats the applicant, or adds them to the back of the waitlist if the event is full. */
export async function approveAttendee(
  context: Context,
  actor: Actor,
  { eventId, userId }: AttendanceKey,
  scope: EventScope,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    const locked = await lockHostedEvent(transaction, context, actor, eventId);
    const now = context.clock.now();
    const dates = getDatesInScope(locked, scope, now);
    const attendances = await listAttendances(transaction, dates, [userId]);
    if (!attendances.some(({ status }) => isActiveAttendance(status))) {
      throw new ApiError(409, 'hosting.errors.request_withdrawn');
    }
    const requests = attendances.filter(({ status }) => status === 'pending');
    await enqueueAttendances(transaction, requests, 'waitlisted', now);
    const seated = await assignSeats(transaction, dates);
    await notifyAttendees(
      transaction,
      context,
      'promoted',
      dates,
      seated.map(key => ({ ...key, details: { isRequest: true } })),
    );
  });
}

/** Also declines a request. The person cannot join again until the host invites them. */
export async function removeAttendee(
  context: Context,
  actor: Actor,
  { eventId, userId }: AttendanceKey,
  scope: EventScope,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    const locked = await lockHostedEvent(transaction, context, actor, eventId);
    const dates = getDatesInScope(locked, scope, context.clock.now());
    const attendances = await listAttendances(transaction, dates, [userId]);
    const removed = attendances
      .filter(({ status }) => isActiveAttendance(status))
      .map(attendance => ({
        ...attendance,
        details: { isRequest: attendance.status === 'pending' },
      }));
    await endAttendances(transaction, removed, 'removed');
    await notifyAttendees(transaction, context, 'removed', dates, removed);
    await promoteWaitlist(transaction, context, dates);
  });
}

export async function setCheckedIn(
  context: Context,
  actor: Actor,
  { eventId, userId }: AttendanceKey,
  isCheckedIn: boolean,
): Promise<void> {
  const event = await requireHostedEvent(context.db, actor, eventId);
  requireMutableEvent(event, context.clock.now());
  await context.db
    .updateTable('attendances')
    .set({ isCheckedIn })
    .where('eventId', '=', eventId)
    .where('userId', '=', userId)
    .where('status', '=', 'joined')
    .returning('userId')
    .executeTakeFirstOrThrow(
      () => new ApiError(409, 'hosting.errors.not_attending'),
    );
}
