import { sql } from 'kysely';

import { getSpotsLeft, isActiveAttendance } from '@contract/eventRules';
import { HOSTING_LIMITS } from '@contract/hosting';
import { addDuration, DAY_MS } from '@contract/time';
import { requireProfileAccess } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { acquireAdvisoryLock } from '../db/locks';
import { endAttendances, listAttendances } from '../events/attendances';
import { lockHostedEvent, lockUsers } from '../events/locks';
import { notifyAttendees } from '../events/notify';
import { isHostOf } from '../events/permissions';
import type { EventRow } from '../events/tables';
import { ApiError } from '../http/errors';

async function enforceInvitationLimits(
  transaction: Transaction,
  event: EventRow,
  inviteeId: string,
  now: Date,
): Promise<void> {
  const { invitationsPerEvent, invitationsPerPair, invitationWindowDays } =
    HOSTING_LIMITS;
  // The event lock does not cover the same pair on another event.
  await acquireAdvisoryLock(
    transaction,
    `invitations:${event.hostId}:${inviteeId}`,
  );
  const { rows } = await sql<{ eventCount: number; pairCount: number }>`
    select
      (select count(*)::integer from invitations where event_id = ${event.id}) as event_count,
      (select count(*)::integer from invitations join events on events.id = invitations.event_id
        where invitee_id = ${inviteeId} and events.host_id = ${event.hostId}
          and invitations.created_at > ${addDuration(now, -invitationWindowDays * DAY_MS)}
          and not exists (select from attendances where event_id = events.id and user_id = invitee_id)
      ) as pair_count`.execute(transaction);
  if (rows[0].eventCount >= invitationsPerEvent) {
    throw new ApiError(429, 'hosting.errors.too_many_invitations', {
      values: { limit: invitationsPerEvent },
    });
  }
  if (rows[0].pairCount >= invitationsPerPair) {
    throw new ApiError(429, 'hosting.errors.invited_too_often', {
      values: { limit: invitationsPerPair, days: invitationWindowDays },
    });
  }
}

/** Notifies each person once for an event. Inviting someone whom the host removed lets them join again. */
export async function inviteUser(
  context: Context,
  actor: Actor,
  eventId: string,
  inviteeId: string,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    await lockUsers(transaction, [inviteeId]);
    const { event } = await lockHostedEvent(
      transaction,
      context,
      actor,
      eventId,
    );
    await requireProfileAccess(context, actor, inviteeId, transaction);
    const [attendance] = await listAttendances(
      transaction,
      [event],
      [inviteeId],
    );
    if (attendance?.status === 'removed') {
      await endAttendances(transaction, [attendance], 'left');
      await transaction
        .updateTable('invitations')
        .set({ isDeclined: false })
        .where('eventId', '=', eventId)
        .where('inviteeId', '=', inviteeId)
        .execute();
    }
    const invitation = await transaction
      .selectFrom('invitations')
      .select('inviteeId')
      .where('eventId', '=', eventId)
      .where('inviteeId', '=', inviteeId)
      .executeTakeFirst();
    if (invitation) {
      return;
    }
    if (
      isHostOf({ userId: inviteeId }, event) ||
      isActiveAttendance(attendance?.status)
    ) {
      throw new ApiError(409, 'hosting.errors.already_attending');
    }
    if (getSpotsLeft(event) === 0) {
      throw new ApiError(409, 'events.errors.event_full');
    }
    const now = context.clock.now();
    await enforceInvitationLimits(transaction, event, inviteeId, now);
    await transaction
      .insertInto('invitations')
      .values({ eventId, inviteeId, createdAt: now })
      .execute();
    await notifyAttendees(
      transaction,
      context,
      'invited',
      [event],
      [{ eventId, userId: inviteeId }],
    );
  });
}
