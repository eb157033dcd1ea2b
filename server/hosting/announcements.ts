import { sql } from 'kysely';

import type { Page, PageQuery } from '@contract/common';
import { HOSTING_LIMITS, type Announcement } from '@contract/hosting';
import { addDuration, MINUTE_MS } from '@contract/time';
import { selectFamilyIds } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { listAttendances } from '../events/attendances';
import { lockHostedEvent } from '../events/locks';
import { notifyAttendees } from '../events/notify';
import { isHostOf, requireVisibleEvent } from '../events/permissions';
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

export function createAnnouncement(
  context: Context,
  actor: Actor,
  eventId: string,
  text: string,
): Promise<Announcement> {
  return context.db.transaction().execute(async transaction => {
    const { event } = await lockHostedEvent(
      transaction,
      context,
      actor,
      eventId,
    );
    const now = context.clock.now();
    const earlier = await transaction
      .selectFrom('announcements')
      .selectAll()
      .where('eventId', '=', eventId)
      .orderBy('createdAt', 'desc')
      .execute();
    if (
      earlier[0]?.text === text &&
      now < addDuration(earlier[0].createdAt, RETRY_WINDOW_MS)
    ) {
      return toAnnouncement(earlier[0]);
    }
    if (earlier.length >= HOSTING_LIMITS.announcementsPerEvent) {
      throw new ApiError(409, 'hosting.errors.too_many_announcements', {
        values: { limit: HOSTING_LIMITS.announcementsPerEvent },
      });
    }
    const announcement = await transaction
      .insertInto('announcements')
      .values({ eventId, text, createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    const attendances = await listAttendances(transaction, [event]);
    const recipients = attendances
      .filter(({ status }) => status === 'joined')
      .map(attendance => ({ ...attendance, details: { text } }));
    await notifyAttendees(
      transaction,
      context,
      'announcement',
      [event],
      recipients,
    );
    await flagPublicText(transaction, context, {
      targetKind: 'event',
      targetId: eventId,
      authorId: event.hostId,
      texts: [text],
    });
    return toAnnouncement(announcement);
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
