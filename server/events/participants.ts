import { sql } from 'kysely';

import { getAge } from '@contract/age';
import type { Participant } from '@contract/events';
import { addDuration } from '@contract/time';
import { selectFamilyIds } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { GAME_DURATION_MS } from '../resume/gameRows';
import { isCommitment, listScheduleEntries } from './scheduleEntries';
import type { EventRow } from './tables';

/** Returns the attendance of `event`, and any overlap with it, for `actor` and each minor whose guardian they are. */
export async function listParticipants(
  context: Context,
  actor: Actor,
  event: Pick<EventRow, 'id' | 'startAt' | 'endAt'>,
): Promise<Participant[]> {
  const members = await context.preparedDb
    .selectFrom('users')
    .leftJoin('attendances', join =>
      join
        .onRef('attendances.userId', '=', 'users.id')
        .on('attendances.eventId', '=', event.id),
    )
    .leftJoin('invitations', join =>
      join
        .onRef('invitations.inviteeId', '=', 'users.id')
        .on('invitations.eventId', '=', event.id),
    )
    .select([
      'users.id as userId',
      'users.displayName',
      'users.color',
      'users.role',
      'users.birthYear',
      'users.managerId',
      'attendances.status',
      'attendances.tryoutNumber',
      sql<number | null>`case when attendances.status = 'waitlisted' then (
        select count(*)::integer from attendances as ahead
        where ahead.event_id = attendances.event_id and ahead.status = 'waitlisted'
          and ahead.queue_number <= attendances.queue_number) end`.as(
        'waitlistPosition',
      ),
      sql<boolean>`invitations.invitee_id is not null`.as('isInvited'),
      sql<boolean>`invitations.is_declined is true`.as('hasDeclined'),
      sql<boolean>`attendances.is_accepted is true`.as('isAccepted'),
      sql<string | null>`(
        select opponent from games
        where owner_id = users.id and has_time and start_at < ${event.endAt}
          and start_at > ${addDuration(event.startAt, -GAME_DURATION_MS)}
        order by start_at limit 1)`.as('overlappingOpponent'),
    ])
    .where(sql<boolean>`users.id = any(${selectFamilyIds(actor.userId)})`)
    .orderBy(sql`users.id <> ${actor.userId}`)
    .orderBy('users.createdAt')
    .execute();
  const entries = await listScheduleEntries(context, actor, event);
  const overlaps = entries.filter(
    entry => entry.eventId !== event.id && isCommitment(entry),
  );
  return members.map(({ role, birthYear, managerId, ...member }) => ({
    ...member,
    isSelf: member.userId === actor.userId,
    isManageable: [member.userId, managerId].includes(actor.userId),
    age: getPlayerAge({ role, birthYear }, context.clock.now()),
    tryoutNumber: member.status === 'joined' ? member.tryoutNumber : null,
    overlappingTitle:
      overlaps.find(entry => entry.userId === member.userId)?.title ?? null,
  }));
}

export function getPlayerAge(
  { role, birthYear }: Pick<Actor, 'role' | 'birthYear'>,
  now: Date,
): number | null {
  return role === 'player' && birthYear !== null
    ? getAge(birthYear, now)
    : null;
}
