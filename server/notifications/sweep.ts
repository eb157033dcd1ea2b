import { sql } from 'kysely';

import { addDuration, DAY_MS } from '@contract/time';
import { defineJob } from '../jobs/job';
import { RETENTION_MS } from './records';

/** Longer than the last retry of a mail job. */
const MAIL_RETENTION_MS = 3 * DAY_MS;

export const sweepNotificationsJob = defineJob({
  name: 'sweep_notifications',
  queue: 'default',
  schedule: '23 9 * * *',
  async run({ db, clock }) {
    const now = clock.now();
    // An expired alert stays, unlisted, until its event ends: it is what prevents a second alert.
    await sql`
      delete from notifications
      where created_at < ${addDuration(now, -RETENTION_MS)}
        and not (kind = 'nearby_event' and exists (
          select from events where events.id = target_id and events.end_at > ${now}))`.execute(
      db,
    );
    // A row has no user if it was inserted while that account was being deleted.
    await sql`
      delete from notifications
      where not exists (select from users where users.id = user_id)`.execute(
      db,
    );
    await db
      .deleteFrom('notificationMails')
      .where('createdAt', '<', addDuration(now, -MAIL_RETENTION_MS))
      .execute();
  },
});
