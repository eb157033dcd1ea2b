import { sql, type RawBuilder } from 'kysely';
import * as v from 'valibot';

import type { Page, PageQuery } from '@contract/common';
import {
  MAX_UNREAD_COUNT,
  notificationIdSchema,
  type MarkReadRequest,
  type Notification,
  type UnreadCount,
} from '@contract/notifications';
import type { Viewer } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { buildPage, decodeCursor } from '../http/cursor';
import { isSentTo, isSentToAny } from './inboxKey';
import { isListedNotification, loadRecords, selectReadMark } from './records';
import { renderNotification } from './text';

/** The unread count covers each profile's newest rows, which needs no index on `is_read`. */
const MAX_COUNTED_ROWS = 1000;
const MAX_BIGINT = '9223372036854775807';
const IS_SENT_TO_MEMBER = isSentTo(sql.ref('member.id'));

/** Array of the actor's profile and those that it runs. */
function selectInboxUserIds(actor: Viewer): RawBuilder<string[]> {
  return sql`(${actor.userId}::uuid || array(select id from users where manager_id = ${actor.userId}))`;
}

export async function listNotifications(
  context: Context,
  actor: Actor,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const [beforeId] = decodeCursor(cursor, v.tuple([notificationIdSchema])) ?? [
    MAX_BIGINT,
  ];
  const records = await loadRecords(
    context,
    sql`select page.* from unnest(${selectInboxUserIds(actor)}) as member (id),
      lateral (
        select * from notifications
        where ${IS_SENT_TO_MEMBER} and notifications.id < ${beforeId}
          and ${isListedNotification(context.clock.now())}
        order by notifications.id desc limit ${limit + 1}) as page
      order by page.id desc limit ${limit + 1}`,
  );
  return buildPage(
    records,
    limit,
    record => [record.id],
    record => renderNotification(context, record, actor.language),
  );
}

export function selectUnreadCount(
  actor: Viewer,
  now: Date,
): RawBuilder<number> {
  return sql<number>`(
    select count(*)::integer from (
      select from unnest(${selectInboxUserIds(actor)}) as member (id), lateral (
        select * from notifications
        where ${IS_SENT_TO_MEMBER} and notifications.id > ${selectReadMark('member.id')}
        order by notifications.id desc limit ${sql.lit(MAX_COUNTED_ROWS)}) as notifications
      where not is_read and ${isListedNotification(now)}
      limit ${sql.lit(MAX_UNREAD_COUNT)}) as unread)`;
}

export function countUnreadNotifications(
  context: Context,
  actor: Actor,
): Promise<UnreadCount> {
  return context.preparedDb
    .selectNoFrom(selectUnreadCount(actor, context.clock.now()).as('count'))
    .executeTakeFirstOrThrow();
}

/** Each mark stops at an existing row, so that it never covers a later notification. */
async function advanceReadMarks(
  context: Context,
  actor: Actor,
  throughId: string,
): Promise<void> {
  await sql`
    insert into notification_read_marks as mark (user_id, through_id)
    select member.id, newest.id
    from users as member, lateral (
      select id from notifications where ${IS_SENT_TO_MEMBER} and id <= ${throughId}
      order by id desc limit 1) as newest
    where member.id = any(${selectInboxUserIds(actor)})
    order by member.id for key share of member
    on conflict (user_id) do update set through_id = greatest(mark.through_id, excluded.through_id)`.execute(
    context.db,
  );
}

/** Ignores ids that are not in the actor's list. */
export async function markNotificationsRead(
  context: Context,
  actor: Actor,
  request: MarkReadRequest,
): Promise<UnreadCount> {
  if ('ids' in request) {
    await context.db
      .updateTable('notifications')
      .set({ isRead: true })
      .where(isSentToAny(selectInboxUserIds(actor)))
      .where(eb => eb('id', '=', eb.fn.any(eb.val(request.ids))))
      .where('isRead', '=', false)
      .execute();
  } else {
    await advanceReadMarks(context, actor, request.throughId);
  }
  return countUnreadNotifications(context, actor);
}
