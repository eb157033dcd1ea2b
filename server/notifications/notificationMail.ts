import { joinDetails } from '@contract/formatting';
import { toPushContent, type NotificationKind } from '@contract/notifications';
import { MINUTE_MS } from '@contract/time';
import type { Context } from '../context';
import { defineJob, enqueueJob } from '../jobs/job';
import { findEventPageUrl } from '../sharing/event/publicEvent';
import {
  getKey,
  isMuted,
  loadRecordsByKey,
  type NotificationRecord,
} from './records';
import { sendListMail } from './sendListMail';
import type { NotificationKey } from './tables';
import { renderNotification } from './text';

/** Time in which reading a notification prevents its mail. */
export const MAIL_DELAY_MS = 3 * MINUTE_MS;

const URGENT_KINDS: NotificationKind[] = [
  'cancelled',
  'updated',
  'removed',
  'announcement',
  'invited',
  'promoted',
  'accepted',
  'message_request',
  'family_request',
  'guardian_unlinked',
];

function shouldMail(record: NotificationRecord): boolean {
  const { kind, event } = record;
  if (record.isRead || isMuted(record)) {
    return false;
  }
  if (kind === 'nearby_event') {
    return record.mailNearby && event?.isCancelled === false;
  }
  const isSubPostAnswer =
    (kind === 'joined' || kind === 'left' || kind === 'declined') &&
    (event?.type === 'sub_available' || event?.type === 'sub_needed');
  return record.mailUrgent && (isSubPostAnswer || URGENT_KINDS.includes(kind));
}

export const mailNotificationsJob = defineJob<{ keys: NotificationKey[] }>({
  name: 'mail_notifications',
  queue: 'mail',
  async run(context, { keys }) {
    const records = (await loadRecordsByKey(context, keys)).reverse();
    const mailed = records.filter(shouldMail);
    // One person reads the whole group, so any read row counts as a read of the group.
    if (mailed.length === 0 || records.some(record => record.isRead)) {
      return;
    }
    const notifications = mailed.map(record =>
      renderNotification(context, record),
    );
    const { title, body } = toPushContent(notifications);
    const pageUrl = await findEventPageUrl(context, mailed[0].targetId);
    await sendListMail(context, {
      readerId: mailed[0].readerId,
      kind: mailed[0].kind,
      mailKey: keys[0].id,
      subject: joinDetails([title, notifications[0].body]),
      text: [title, body, pageUrl].filter(Boolean).join('\n'),
    });
  },
});

/** `group` holds one family's rows for the same occurrence, which make one mail. */
export async function scheduleMail(
  context: Context,
  group: NotificationRecord[],
): Promise<void> {
  if (group.some(shouldMail)) {
    await enqueueJob(
      context.db,
      mailNotificationsJob,
      { keys: group.map(getKey) },
      {
        delayMs: MAIL_DELAY_MS,
        ownerId: group[0].readerId,
        jobKey: `mail_notification:${group[0].id}`,
      },
    );
  }
}
