import { sql, type AliasedRawBuilder } from 'kysely';

import type { PersonalColor } from '@contract/enums';
import { isOverlapping, type TimeRange } from '@contract/eventRules';
import type { ActiveAttendanceStatus } from '@contract/events';
import { DAY_MS } from '@contract/time';
import { canViewEvent, selectFamilyIds } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { IS_ACTIVE_ATTENDANCE } from './attendances';
import type { EventRow } from './tables';

/** A longer event, such as a roster opening for a season, does not occupy its whole range. */
const MAX_COMMITMENT_MS = 7 * DAY_MS;

interface EventLink {
  userId: string;
  relation: 'host' | ActiveAttendanceStatus;
}

/** One family member's part in one event. */
export type ScheduleEntry = EventLink &
  Pick<
    EventRow,
    | 'type'
    | 'title'
    | 'startAt'
    | 'endAt'
    | 'timeZone'
    | 'cancelledAt'
    | 'isFilled'
  > & {
    eventId: string;
    color: PersonalColor;
  };

/**
 * Subquery with a row for each part that the family of `userId` has in an event: hosting,
 * attending or asking to attend. Named `events`, it takes the place of that table.
 */
export function selectFamilyEvents(
  userId: string,
): AliasedRawBuilder<EventRow & EventLink, 'events'> {
  return sql<EventRow & EventLink>`(
    select *, host_id as user_id, 'host' as relation
    from events where host_id = any(${selectFamilyIds(userId)}) or child_id = ${userId}
    union all
    select events.*, user_id, status
    from attendances join events on events.id = event_id
    where user_id = any(${selectFamilyIds(userId)}) and ${IS_ACTIVE_ATTENDANCE})`.as(
    'events',
  );
}

export function listScheduleEntries(
  context: Context,
  actor: Actor,
  range: TimeRange,
): Promise<ScheduleEntry[]> {
  return context.preparedDb
    .selectFrom(selectFamilyEvents(actor.userId))
    .innerJoin('users as host', 'host.id', 'events.hostId')
    .innerJoin('users as member', 'member.id', 'events.userId')
    .select([
      'events.id as eventId',
      'events.userId',
      'events.relation',
      'events.type',
      'events.title',
      'events.startAt',
      'events.endAt',
      'events.timeZone',
      'events.cancelledAt',
      'events.isFilled',
      'member.color',
    ])
    .where('events.startAt', '<', range.endAt)
    .where('events.endAt', '>', range.startAt)
    .where(canViewEvent(actor, 'host'))
    .orderBy('events.startAt')
    .execute();
}

/** Whether the member has to be there. Offering to sub commits nobody until the post is filled. */
export function isCommitment(entry: ScheduleEntry): boolean {
  const isExpected =
    entry.relation === 'host'
      ? entry.type !== 'sub_available' || entry.isFilled
      : entry.relation === 'joined';
  const durationMs = entry.endAt.getTime() - entry.startAt.getTime();
  return isExpected && !entry.cancelledAt && durationMs <= MAX_COMMITMENT_MS;
}

/** Returns the events that have not ended and overlap another. A host's own events are not compared with each other. */
export function findOverlappingEventIds(
  entries: ScheduleEntry[],
  now: Date,
): Set<string> {
  const commitments = entries
    .filter(entry => entry.endAt > now && isCommitment(entry))
    .sort(
      (first, second) => first.startAt.getTime() - second.startAt.getTime(),
    );
  const eventIds = new Set<string>();
  let running: ScheduleEntry[] = [];
  for (const entry of commitments) {
    running = running.filter(other => isOverlapping(entry, other));
    for (const other of running) {
      const isJoined =
        entry.relation === 'joined' || other.relation === 'joined';
      if (isJoined && other.eventId !== entry.eventId) {
        eventIds.add(entry.eventId).add(other.eventId);
      }
    }
    running.push(entry);
  }
  return eventIds;
}
