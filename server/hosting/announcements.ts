import { sql } from 'kysely';

import type { Page, PageQuery } from '@contract/common';
import {
  HOSTING_LIMITS,
  type Announcement,
  type AnnouncementInput,
} from '@contract/hosting';
import { addDuration, MINUTE_MS } from '@contract/time';
import { selectFamilyIds } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import type { AttendanceKey } from '../events/attendances';
import { getDatesInScope, lockHostedEvent } from '../events/locks';
import { notifyAttendees } from '../events/notify';
import { isHostOf, requireVisibleEvent } from '../events/permissions';
import type { EventRow } from '../events/tables';
import { buildPage, decodeCursor, timeSortKeySchema } from '../http/cursor';
import { ApiError } from '../http/errors';
import { flagPublicText } from '../safety/wordFilter';

/** The latest text, sent again within this time, is a retry. */
const RETRY_WINDOW_MS = 5 * MINUTE_MS;
const EPOCH = new Date(0);

function toAnnouncement(row: {
  id: string;
  text: string;
  createdAt: Date;
}): Announcement {
  return { id: row.id, text: row.text, createdAt: row.createdAt.toISOString() };
}

/** Returns the ids of the `dates` that lack the announcement. Throws a 409 if one of them is at its limit. */
async function listUnannouncedIds(
  transaction: Transaction,
  dates: EventRow[],
  text: string,
  now: Date,
): Promise<string[]> {
  const limit = HOSTING_LIMITS.announcementsPerEvent;
  const { rows } = await sql<{ id: string; announcementCount: number }>`
    select date.id, (select count(*)::integer from announcements where event_id = date.id) as announcement_count
    from unnest(${dates.map(date => date.id)}::uuid[]) as date (id)
    where (
      select text = ${text} and created_at > ${addDuration(now, -RETRY_WINDOW_MS)}
      from announcements where event_id = date.id order by created_at desc limit 1) is not true`.execute(
    transaction,
  );
  if (rows.some(row => row.announcementCount >= limit)) {
    throw new ApiError(409, 'hosting.errors.too_many_announcements', {
      values: { limit },
    });
  }
  return rows.map(row => row.id);
}

/** Keeps a copy on each date in `scope`, and notifies each attendee once, about their earliest date. */
export function createAnnouncement(
  context: Context,
  actor: Actor,
  eventId: string,
  { text, scope }: AnnouncementInput,
): Promise<Announcement> {
  return context.db.transaction().execute(async transaction => {
    const locked = await lockHostedEvent(transaction, context, actor, eventId);
    const now = context.clock.now();
    const dates = getDatesInScope(locked, scope, now);
    const dateIds = await listUnannouncedIds(transaction, dates, text, now);
    const { rows: recipients } = await sql<AttendanceKey>`
      with inserted as (
        insert into announcements (event_id, text, created_at)
        select unnest(${dateIds}::uuid[]), ${text}, ${now})
      select distinct on (user_id) event_id, user_id
      from attendances join events on events.id = event_id
      where event_id = any(${dateIds}) and status = 'joined'
      order by user_id, series_index`.execute(transaction);
    const details = { text };
    await notifyAttendees(
      transaction,
      context,
      'announcement',
      dates,
      recipients.map(key => ({ details, ...key })),
    );
    await flagPublicText(transaction, context, {
      targetKind: 'event',
      targetId: eventId,
      authorId: locked.event.hostId,
      texts: [text],
    });
    return toAnnouncement(
      await transaction
        .selectFrom('announcements')
        .selectAll()
        .where('eventId', '=', eventId)
        .where('text', '=', text)
        .orderBy('createdAt', 'desc')
        .executeTakeFirstOrThrow(),
    );
  });
}

/** An attendee reads from the start, and an attendee's guardian from the time of the link. */
async function getReadableSince(
  context: Context,
  actor: Actor,
  eventId: string,
): Promise<Date> {
  const { linkedAt } = await context.db
    .selectFrom('attendances')
    .leftJoin('guardianships', join =>
      join.onRef('minorId', '=', 'userId').on('guardianId', '=', actor.userId),
    )
    .select('linkedAt')
    .where('eventId', '=', eventId)
    .where('status', '=', 'joined')
    .where(sql<boolean>`user_id = any(${selectFamilyIds(actor.userId)})`)
    .orderBy('linkedAt', order => order.asc().nullsFirst())
    .executeTakeFirstOrThrow(
      () => new ApiError(403, 'hosting.errors.attendees_only'),
    );
  return linkedAt ?? EPOCH;
}

export async function listAnnouncements(
  context: Context,
  actor: Actor,
  eventId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Announcement>> {
  const event = await requireVisibleEvent(context.db, actor, eventId);
  const readableSince = isHostOf(actor, event)
    ? EPOCH
    : await getReadableSince(context, actor, eventId);
  let query = context.db
    .selectFrom('announcements')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('createdAt', '>=', readableSince)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  const before = decodeCursor(cursor, timeSortKeySchema);
  if (before) {
    query = query.where(sql<boolean>`(created_at, id) < (${sql.join(before)})`);
  }
  return buildPage(
    await query.execute(),
    limit,
    row => [row.createdAt.getTime(), row.id],
    toAnnouncement,
  );
}
