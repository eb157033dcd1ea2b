import { sql } from 'kysely';

import { findPosition } from '@contract/positions';
import type { Transaction } from '../db/database';
import { defineJob } from '../jobs/job';

/**
 * Rewrites the Discover index for `dates`: one event, or a whole series.
 * A series lists one date at a time, and skips its cancelled dates while a
 * later one still stands.
 */
export async function refreshListings(
  transaction: Transaction,
  dates: { id: string }[],
  now: Date,
): Promise<void> {
  const eventIds = dates.map(date => date.id);
  await transaction
    .deleteFrom('eventListings')
    .where('eventId', 'in', eventIds)
    .execute();
  const events = await transaction
    .selectFrom('events')
    .select(['id', 'position'])
    .where('id', 'in', eventIds)
    .execute();
  const searchColumns = sql`host_id, start_at, end_at, lat, lng, age_min, age_max,
    type, sport, class_level, level, pitch_style`;
  await sql`
    with upcoming as (
      select * from events
      join unnest(${events.map(event => event.id)}::uuid[], ${events.map(event => findPosition(event.position))}::text[])
        as parsed (id, named_position) using (id)
      where end_at > ${now})
    insert into event_listings (event_id, listed_from, position, ${searchColumns})
    select id, lag(end_at) over (order by end_at, series_index), named_position, ${searchColumns}
    from upcoming
    where cancelled_at is null or not exists (
      select from upcoming as later
      where later.cancelled_at is null and later.end_at >= upcoming.end_at)`.execute(
    transaction,
  );
}

/** Searches skip ended listings by themselves. This only keeps the index small. */
export const sweepListingsJob = defineJob({
  name: 'sweep_event_listings',
  queue: 'default',
  schedule: '*/10 * * * *',
  async run({ db, clock }) {
    await db
      .deleteFrom('eventListings')
      .where(
        'eventId',
        'in',
        db
          .selectFrom('eventListings')
          .select('eventId')
          .where('endAt', '<=', clock.now())
          .forUpdate()
          .skipLocked(),
      )
      .execute();
  },
});
