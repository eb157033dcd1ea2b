import { sql } from 'kysely';

import { groupBy } from '@contract/groupBy';
import { toPushContent } from '@contract/notifications';
import { defineJob, enqueueJob } from '../jobs/job';
import { deferToBurstSummary } from './joinBursts';
import { scheduleMail } from './notificationMail';
import { sendPushes, type ReaderPush } from './push';
import { loadRecordsByKey } from './records';
import type { NotificationKey } from './tables';
import { renderNotification } from './text';

/** Bounds how long one delivery job occupies the event loop. */
const FAMILIES_PER_JOB = 50;

/** Sends each row to its sockets, and one push and one mail to each family for each target. */
export const deliverNotificationsJob = defineJob<{ keys: NotificationKey[] }>({
  name: 'deliver_notifications',
  queue: 'default',
  async run(context, { keys }) {
    const entries = (await loadRecordsByKey(context, keys))
      .reverse()
      .map(record => ({ record, data: renderNotification(context, record) }));
    const familyGroups = groupBy(entries, ({ record }) =>
      [record.readerId, record.kind, record.targetId, record.actorId].join(),
    );
    const pushes: ReaderPush[] = [];
    for (const group of familyGroups.values()) {
      const records = group.map(({ record }) => record);
      const unmuted = group
        .map(({ data }) => data)
        .filter(({ silent }) => !silent);
      if (
        unmuted.length > 0 &&
        !(await deferToBurstSummary(context, records[0]))
      ) {
        pushes.push({
          readerId: records[0].readerId,
          content: toPushContent(unmuted),
        });
      }
      await scheduleMail(context, records);
    }
    try {
      await sendPushes(context, pushes);
    } finally {
      // The app relies on this order: it shows no push for a row that it has already received.
      for (const { record, data } of entries) {
        context.realtime.publish([record.userId, record.readerId], {
          type: 'notification.new',
          data,
        });
      }
    }
  },
});

interface AlertRange {
  eventId: string;
  firstId: string;
  alertCount: number;
}

/** Divides the alerts of one fan-out into delivery jobs, keeping each family in one job. */
export const splitNearbyAlertsJob = defineJob<AlertRange>({
  name: 'split_nearby_alerts',
  queue: 'default',
  async run(context, { eventId, firstId, alertCount }) {
    const { rows: batches } = await sql<{ keys: NotificationKey[] }>`
      select json_agg(json_build_object('userId', user_id, 'id', id::text)) as keys
      from (
        select user_id, notifications.id,
          dense_rank() over (order by coalesce(users.manager_id, users.id)) as family_number
        from notifications join users on users.id = user_id
        where kind = 'nearby_event' and target_id = ${eventId}
          and notifications.id - ${firstId} between 0 and ${alertCount - 1}) as alerts
      group by family_number / ${sql.lit(FAMILIES_PER_JOB)}`.execute(
      context.db,
    );
    await context.db.transaction().execute(async transaction => {
      for (const { keys } of batches) {
        await enqueueJob(transaction, deliverNotificationsJob, { keys });
      }
    });
  },
});
