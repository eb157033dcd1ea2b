import { sql, type SelectQueryBuilder } from 'kysely';
import * as v from 'valibot';

import type { Page } from '@contract/common';
import type { Position } from '@contract/enums';
import { getEventStatus, isFrozen } from '@contract/eventRules';
import type { ActiveAttendanceStatus } from '@contract/events';
import type { Attendee, AttendeeQuery } from '@contract/hosting';
import { canListAttendee } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { getPlayerAge } from '../events/participants';
import { requireHostedEvent } from '../events/permissions';
import type { EventRow } from '../events/tables';
import { buildPage, decodeCursor } from '../http/cursor';
import { USER_SUMMARY_COLUMNS, type UserSummaryRow } from '../users/summary';
import { toListedUser } from './listedUser';

const sortKeySchema = v.tuple([v.pipe(v.string(), v.regex(/^\d{1,18}$/))]);

type AttendeeRow = UserSummaryRow &
  Pick<Attendee, 'tryoutNumber' | 'isCheckedIn' | 'isAccepted' | 'guardian'> & {
    birthYear: number | null;
    positions: Position[];
    queueNumber: string;
    requestedAt: Date;
  };

/** The caller checks that `actor` hosts the event. */
export function selectAttendees(
  context: Context,
  actor: Actor,
  event: EventRow,
  status: ActiveAttendanceStatus,
): SelectQueryBuilder<Tables, 'attendances' | 'users', AttendeeRow> {
  const now = context.clock.now();
  const isEventFrozen = isFrozen(getEventStatus(event, now));
  return context.db
    .selectFrom('attendances')
    .innerJoin('users', 'users.id', 'attendances.userId')
    .select([
      ...USER_SUMMARY_COLUMNS,
      'users.birthYear',
      'users.positions',
      'attendances.queueNumber',
      'attendances.tryoutNumber',
      'attendances.isCheckedIn',
      'attendances.isAccepted',
      'attendances.requestedAt',
      sql<Attendee['guardian']>`(
        select json_build_object('id', guardian.id, 'displayName', guardian.display_name)
        from users as guardian where guardian.id = users.manager_id)`.as(
        'guardian',
      ),
    ])
    .where('attendances.eventId', '=', event.id)
    .where('attendances.status', '=', status)
    .where(canListAttendee(actor, 'users', isEventFrozen, now));
}

/** Lists the attendees with one status, in the order in which they signed up. */
export async function listAttendees(
  context: Context,
  actor: Actor,
  eventId: string,
  { status, q, cursor, limit }: AttendeeQuery,
): Promise<Page<Attendee>> {
  const event = await requireHostedEvent(context.db, actor, eventId);
  const [afterQueueNumber] = decodeCursor(cursor, sortKeySchema) ?? ['0'];
  const rows = await selectAttendees(context, actor, event, status)
    .where('attendances.queueNumber', '>', afterQueueNumber)
    .$if(Boolean(q), query =>
      query.where(sql<boolean>`(strpos(users.search_name, trim(fold_name(${q}))) > 0
        or attendances.tryout_number::text = ltrim(${q}, '#0'))`),
    )
    .orderBy('attendances.queueNumber')
    .limit(limit + 1)
    .execute();
  return buildPage(
    rows,
    limit,
    row => [row.queueNumber],
    row => ({
      id: `${eventId}:${row.id}`,
      eventId,
      ...toListedUser(context, row),
      status,
      joinedAt: row.requestedAt.toISOString(),
      age: getPlayerAge(row, context.clock.now()),
      positions: row.positions,
      tryoutNumber: status === 'joined' ? row.tryoutNumber : null,
      isCheckedIn: row.isCheckedIn,
      isAccepted: row.isAccepted,
      guardian: row.guardian,
    }),
  );
}
