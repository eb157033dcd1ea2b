import { sql, type Expression, type RawBuilder } from 'kysely';

import type { Page, PageQuery } from '@contract/common';
import type {
  InvitableEvent,
  Invitation,
  InvitationStatus,
} from '@contract/hosting';
import {
  canViewProfile,
  requireProfileAccess,
  type UserIdOperand,
} from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { IS_ACTIVE_ATTENDANCE } from '../events/attendances';
import { requireHostedEvent } from '../events/permissions';
import { buildPage, decodeCursor, timeSortKeySchema } from '../http/cursor';
import { describeLocalTime } from '../places/timeZones';
import { USER_SUMMARY_COLUMNS } from '../users/summary';
import { toListedUser } from './listedUser';

/** Null while the person can be invited, which includes after a removal. */
export function selectInvitationStatus(
  eventId: string | Expression<unknown>,
  userId: UserIdOperand,
): RawBuilder<InvitationStatus | null> {
  const attendance = sql`from attendances
    where attendances.event_id = ${eventId} and attendances.user_id = ${userId}`;
  return sql`coalesce(
    (select attendances.status ${attendance} and ${IS_ACTIVE_ATTENDANCE}),
    (select case when sent.is_declined then 'declined' else 'invited' end from invitations as sent
      where sent.event_id = ${eventId} and sent.invitee_id = ${userId}
        and not exists (select ${attendance} and attendances.status = 'removed')))`;
}

/** Lists whom the host invited, oldest first, with what each did about it. */
export async function listInvitations(
  context: Context,
  actor: Actor,
  eventId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Invitation>> {
  await requireHostedEvent(context.db, actor, eventId);
  let query = context.db
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'invitations.inviteeId')
    .select([
      ...USER_SUMMARY_COLUMNS,
      'invitations.createdAt',
      selectInvitationStatus(eventId, sql.ref('users.id')).as('status'),
    ])
    .where('invitations.eventId', '=', eventId)
    .where(canViewProfile(actor, 'users', context.clock.now()))
    .orderBy('invitations.createdAt')
    .orderBy('users.id')
    .limit(limit + 1);
  const after = decodeCursor(cursor, timeSortKeySchema);
  if (after) {
    query = query.where(
      sql<boolean>`(invitations.created_at, users.id) > (${sql.join(after)})`,
    );
  }
  return buildPage(
    await query.execute(),
    limit,
    row => [row.createdAt.getTime(), row.id],
    row => ({
      ...toListedUser(context, row),
      status: row.status,
      invitedAt: row.createdAt.toISOString(),
    }),
  );
}

/** Lists the actor's open events by start time, each with the invitation status of `inviteeId`. */
export async function listInvitableEvents(
  context: Context,
  actor: Actor,
  { inviteeId, cursor, limit }: PageQuery & { inviteeId: string },
): Promise<Page<InvitableEvent>> {
  await requireProfileAccess(context, actor, inviteeId);
  let query = context.db
    .selectFrom('events')
    .select([
      'id',
      'type',
      'title',
      'startAt',
      'timeZone',
      selectInvitationStatus(sql.ref('events.id'), inviteeId).as('status'),
    ])
    .where('hostId', '=', actor.userId)
    .where('type', '<>', 'sub_available')
    .where('endAt', '>', context.clock.now())
    .where('cancelledAt', 'is', null)
    .where('isFilled', '=', false)
    .whereRef('attendeeCount', 'is distinct from', 'capacity')
    .orderBy('startAt')
    .orderBy('id')
    .limit(limit + 1);
  const after = decodeCursor(cursor, timeSortKeySchema);
  if (after) {
    query = query.where(sql<boolean>`(start_at, id) > (${sql.join(after)})`);
  }
  return buildPage(
    await query.execute(),
    limit,
    row => [row.startAt.getTime(), row.id],
    ({ startAt, timeZone, ...event }) => ({
      ...event,
      startLocal: describeLocalTime(startAt, timeZone).local,
    }),
  );
}
