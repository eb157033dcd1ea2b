import { addDuration, DAY_MS } from '@contract/time';
import { defineJob } from '../jobs/job';
import { SESSION_IDLE_TIMEOUT_MS } from './sessionLookup';

/** Codes stay for a day because the daily rate limit counts them. */
export const sweepCredentialsJob = defineJob({
  name: 'sweep_credentials',
  queue: 'default',
  schedule: '7 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    await db
      .deleteFrom('signInCodes')
      .where('createdAt', '<', addDuration(now, -DAY_MS))
      .execute();
    await db
      .deleteFrom('sessions')
      .where('lastUsedAt', '<', addDuration(now, -SESSION_IDLE_TIMEOUT_MS))
      .execute();
  },
});
