import { sql } from 'kysely';

import { toPushContent } from '@contract/notifications';
import { addDuration, MINUTE_MS } from '@contract/time';
import type { Context } from '../context';
import { getTranslator } from '../i18n';
import { defineJob, enqueueJob } from '../jobs/job';
import { isSentTo } from './inboxKey';
import { sendPushes } from './push';
import { isMuted, loadRecordsByKey, type NotificationRecord } from './records';
import { renderNotification } from './text';

const BURST_WINDOW_MS = 10 * MINUTE_MS;
const MAX_SCANNED_ROWS = 1000;
export const MAX_SINGLE_PUSHES = 3;
export const SUMMARY_INTERVAL_MS = MINUTE_MS;

type Burst = Pick<NotificationRecord, 'userId' | 'kind' | 'targetId'>;

interface BurstSize {
  rowCount: number;
  actorCount: number;
}

/** Measures the rows of the same kind and event in the window that ends with `record`. */
async function measureBurst(
  context: Context,
  record: NotificationRecord,
): Promise<BurstSize> {
  const { rows } = await sql<BurstSize>`
    select count(*)::integer as row_count, count(distinct actor_id)::integer as actor_count
    from (
      select * from notifications where ${isSentTo(record.userId)} and id <= ${record.id}
      order by id desc limit ${sql.lit(MAX_SCANNED_ROWS)}) as recent
    where kind = ${record.kind} and target_id = ${record.targetId}
      and created_at > ${addDuration(record.createdAt, -BURST_WINDOW_MS)}`.execute(
    context.preparedDb,
  );
  return rows[0];
}

export const pushBurstSummaryJob = defineJob<Burst>({
  name: 'push_burst_summary',
  queue: 'default',
  async run(context, { userId, kind, targetId }) {
    const latestKeys = await context.db
      .selectFrom('notifications')
      .select(['userId', 'id'])
      .where(isSentTo(userId))
      .where(eb => eb.and({ kind, targetId }))
      .orderBy('id', 'desc')
      .limit(1)
      .execute();
    const [record] = await loadRecordsByKey(context, latestKeys);
    if (!record || record.isRead || isMuted(record)) {
      return;
    }
    const { actorCount } = await measureBurst(context, record);
    const latestPush = toPushContent([renderNotification(context, record)]);
    const summaryTitle = getTranslator(record.language)(
      record.kind === 'joined'
        ? 'notifications.manyJoined'
        : 'notifications.manyLeft',
      { actorCount },
    );
    const content = {
      ...latestPush,
      title: actorCount > 1 ? summaryTitle : latestPush.title,
      data: { ...latestPush.data, notificationId: `${record.id}:summary` },
    };
    await sendPushes(context, [{ readerId: record.readerId, content }]);
  },
});

/** Returns true if `record` is part of a burst of joins or leaves, whose summary replaces its own push. */
export async function deferToBurstSummary(
  context: Context,
  record: NotificationRecord,
): Promise<boolean> {
  if (record.kind !== 'joined' && record.kind !== 'left') {
    return false;
  }
  const { rowCount } = await measureBurst(context, record);
  if (rowCount <= MAX_SINGLE_PUSHES) {
    return false;
  }
  const { userId, kind, targetId } = record;
  await enqueueJob(
    context.db,
    pushBurstSummaryJob,
    { userId, kind, targetId },
    {
      delayMs: SUMMARY_INTERVAL_MS,
      jobKey: `burst:${kind}:${targetId}`,
      preserveRunAt: true,
      ownerId: userId,
    },
  );
  return true;
}
