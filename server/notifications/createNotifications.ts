import { sql, type Expression } from 'kysely';

import { groupBy } from '@contract/groupBy';
import type { NotificationKind } from '@contract/notifications';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { enqueueJob } from '../jobs/job';
import { deliverNotificationsJob, splitNearbyAlertsJob } from './delivery';
import type { NotificationDetails, NotificationKey } from './tables';

/** A guardian who does not run the minor's profile gets a copy of these, with its own read state. */
const GUARDIAN_KINDS: NotificationKind[] = [
  'invited',
  'announcement',
  'message_request',
  'cancelled',
  'updated',
];

export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  targetId: string;
  /** Who caused it: the attendee, follower, sender or host. */
  actorId?: string;
  /** Required for a kind about an event. */
  eventTitle?: string;
  details?: NotificationDetails;
}

/** Merges the rows that share one `details` object and differ only in `userId`, so that their content is sent and parsed once. */
function mergeRecipients(
  rows: NewNotification[],
): (NewNotification & { userIds: string[] })[] {
  const getContentKey = ({
    kind,
    targetId,
    actorId,
    eventTitle,
  }: NewNotification) => [kind, targetId, actorId, eventTitle].join();
  return [...groupBy(rows, row => row.details).values()]
    .flatMap(group => [...groupBy(group, getContentKey).values()])
    .map(group => ({ userIds: group.map(row => row.userId), ...group[0] }));
}

/**
 * Stores `rows`, and delivers them to their users and guardians once
 * `transaction` commits.
 */
export async function createNotifications(
  transaction: Transaction,
  context: Context,
  rows: NewNotification[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const { rows: keys } = await sql<NotificationKey>`
    insert into notifications (inbox_cell, user_id, minor_id, kind, target_id, actor_id, event_title, details, created_at)
    select recipient.inbox_cell, recipient.user_id, recipient.minor_id, input.kind, input."targetId",
      input."actorId", input."eventTitle", input.details, ${context.clock.now()}
    from jsonb_to_recordset(${JSON.stringify(mergeRecipients(rows))}) as input (
        "userIds" uuid[], kind text, "targetId" uuid, "actorId" uuid, "eventTitle" text, details jsonb)
      join users on users.id = any(input."userIds"),
      lateral (
        select users.inbox_cell, users.id as user_id, null::uuid as minor_id
        union all
        select guardian.inbox_cell, guardian_id, minor_id
        from guardianships join users as guardian on guardian.id = guardian_id
        where minor_id = users.id and input.kind = any(${GUARDIAN_KINDS})
          and guardian_id is distinct from users.manager_id
          and guardian_id is distinct from input."actorId"
      ) as recipient
    returning user_id, id`.execute(transaction);
  await enqueueJob(transaction, deliverNotificationsJob, { keys });
}

/**
 * Alerts the users in `recipients`, a subquery of their `id` and `inbox_cell`,
 * except those already alerted to `event`.
 * The caller serializes the calls for one event, so the insert needs no
 * ON CONFLICT, which would add half to its time.
 */
export async function createNearbyAlerts(
  transaction: Transaction,
  context: Context,
  event: { id: string; title: string },
  recipients: Expression<unknown>,
): Promise<void> {
  const { firstId } = await transaction
    .selectNoFrom(sql<string>`nextval('notification_ids')`.as('firstId'))
    .executeTakeFirstOrThrow();
  const { numAffectedRows } = await sql`
    insert into nearby_alerts (id, inbox_cell, user_id, kind, target_id, event_title, created_at)
    select ${firstId} + row_number() over () - 1, inbox_cell, id,
      'nearby_event', ${event.id}, ${event.title}, ${context.clock.now()}
    from (
      select * from (${recipients}) as recipient
      where id not in (select user_id from nearby_alerts where target_id = ${event.id})
      order by id) as recipient`.execute(transaction);
  if (numAffectedRows) {
    await enqueueJob(transaction, splitNearbyAlertsJob, {
      eventId: event.id,
      firstId,
      alertCount: Number(numAffectedRows),
    });
  }
}
