import { sql } from 'kysely';

import { addDuration, DAY_MS } from '@contract/time';
import type { Context } from '../context';
import { defineJob } from '../jobs/job';
import { listAttendances } from './attendances';
import { notifyAttendees } from './notify';

const REMINDER_LEAD_MS = DAY_MS;
const BATCH_SIZE = 200;

/** An event that is published later than this gets no reminder. */
export function isBeforeReminderTime(startAt: Date, now: Date): boolean {
  return startAt > addDuration(now, REMINDER_LEAD_MS);
}

/** Returns the number of events handled. */
function sendReminderBatch(context: Context): Promise<number> {
  const now = context.clock.now();
  return context.db.transaction().execute(async transaction => {
    const dueIds = transaction
      .selectFrom('events')
      .select('id')
      .where('isReminderPending', '=', true)
      .where('startAt', '<=', addDuration(now, REMINDER_LEAD_MS))
      .limit(BATCH_SIZE)
      .forNoKeyUpdate()
      .skipLocked();
    const events = await transaction
      .updateTable('events')
      .set({ isReminderPending: false })
      .where(sql<boolean>`id = any(array${dueIds})`)
      .returningAll()
      .execute();
    const upcoming = events.filter(event => event.startAt > now);
    const attendances = await listAttendances(transaction, upcoming);
    const seated = attendances.filter(({ status }) => status === 'joined');
    await notifyAttendees(transaction, context, 'reminder', upcoming, seated);
    return events.length;
  });
}

export const sendRemindersJob = defineJob({
  name: 'send_event_reminders',
  queue: 'default',
  schedule: '* * * * *',
  async run(context) {
    let eventCount: number;
    do {
      eventCount = await sendReminderBatch(context);
    } while (eventCount === BATCH_SIZE);
  },
});
