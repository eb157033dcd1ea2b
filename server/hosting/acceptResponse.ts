import { sql } from 'kysely';

import type { EventScope } from '@contract/eventRequests';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import {
  endAttendances,
  IS_ACTIVE_ATTENDANCE,
  type AttendanceKey,
} from '../events/attendances';
import { getDatesInScope, lockHostedEvent } from '../events/locks';
import { notifyAttendees } from '../events/notify';
import { updateCounts } from '../events/seats';
import { ApiError } from '../http/errors';

/**
 * Fills each date of an availability post to which `userId` responded, and ends
 * the other responses to it. Every responder is told. Repeating it changes nothing.
 */
export async function acceptResponse(
  context: Context,
  actor: Actor,
  { eventId, userId }: AttendanceKey,
  scope: EventScope,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    const locked = await lockHostedEvent(transaction, context, actor, eventId);
    if (locked.event.type !== 'sub_available') {
      throw new ApiError(409, 'hosting.errors.no_responses_for_type');
    }
    const dates = getDatesInScope(locked, scope, context.clock.now());
    const responses = await transaction
      .selectFrom('attendances')
      .select(['eventId', 'userId', 'status', 'isAccepted'])
      .where(
        'eventId',
        'in',
        dates.map(date => date.id),
      )
      .where(IS_ACTIVE_ATTENDANCE)
      .execute();
    const chosen = responses.filter(
      response => response.userId === userId && response.status === 'joined',
    );
    if (!chosen.some(response => response.eventId === eventId)) {
      throw new ApiError(409, 'hosting.errors.response_withdrawn');
    }
    const accepted = chosen.filter(response => !response.isAccepted);
    const filledIds = accepted.map(response => response.eventId);
    const declined = responses.filter(
      response =>
        filledIds.includes(response.eventId) &&
        response.userId !== userId &&
        !response.isAccepted,
    );
    await sql`
      with filled as (update events set is_filled = true where id = any(${filledIds}))
      update attendances set is_accepted = true
      where event_id = any(${filledIds}) and user_id = ${userId}`.execute(
      transaction,
    );
    await endAttendances(transaction, declined, 'left');
    await updateCounts(transaction, dates);
    await notifyAttendees(transaction, context, 'accepted', dates, accepted);
    await notifyAttendees(transaction, context, 'removed', dates, declined);
  });
}
