import { sql } from 'kysely';

import type { Page } from '@contract/common';
import type { ScheduleQuery } from '@contract/eventRequests';
import type { ScheduledEvent } from '@contract/events';
import { canViewEvent } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { buildPage, decodeCursor, numberSortKeySchema } from '../http/cursor';
import { listEntriesByDate } from './calendarMonth';
import { getHomePoint, selectVisibleEvents, toSportEvent } from './eventQuery';
import {
  findOverlappingEventIds,
  listScheduleEntries,
  selectFamilyEvents,
} from './scheduleEntries';

/** Later than any start, in epoch seconds. Subtracting from it sorts past events last, newest first. */
const PAST_SORT_OFFSET = 1e11;

/** Lists the family's events: upcoming ones by start, then past ones from the latest. */
export async function listScheduledEvents(
  context: Context,
  actor: Actor,
  { as: role, date, cursor, limit }: ScheduleQuery,
): Promise<Page<ScheduledEvent>> {
  const now = context.clock.now();
  const sortValue = sql<number>`case when events.end_at > ${now}
    then date_part('epoch', events.start_at)
    else ${sql.lit(PAST_SORT_OFFSET)} - date_part('epoch', events.start_at) end`;
  let sortedEvents = context.preparedDb
    .selectFrom(selectFamilyEvents(actor.userId))
    .select([sortValue.as('sortValue'), 'events.id', 'events.hostId'])
    .distinct()
    .where(
      'relation',
      role === 'hosting' ? '=' : '<>',
      sql.lit('host' as const),
    )
    .orderBy('sortValue')
    .orderBy('events.id');
  const after = decodeCursor(cursor, numberSortKeySchema);
  if (after) {
    sortedEvents = sortedEvents.where(
      sql<boolean>`(${sortValue}, events.id) > (${after[0]}, ${after[1]})`,
    );
  }
  if (date) {
    const entries =
      (await listEntriesByDate(context, actor, [date])).get(date) ?? [];
    sortedEvents = sortedEvents.where(
      sql<boolean>`events.id = any(${entries.map(entry => entry.eventId)})`,
    );
  }
  // Sorting comes first, so that access is checked only until the page is full.
  const pageIds = context.preparedDb
    .selectFrom(sortedEvents.as('events'))
    .innerJoin('users as host', 'host.id', 'events.hostId')
    .select('events.id')
    .where(canViewEvent(actor, 'host'))
    .orderBy('sortValue')
    .orderBy('events.id')
    .limit(limit + 1);

  const rows = await selectVisibleEvents(context.preparedDb, actor.userId)
    .select(sortValue.as('sortValue'))
    .where(sql<boolean>`events.id = any(array${pageIds})`)
    .orderBy('sortValue')
    .orderBy('events.id')
    .execute();
  const latestEnd = Math.max(
    now.getTime(),
    ...rows.map(row => row.endAt.getTime()),
  );
  const [home, entries] = await Promise.all([
    getHomePoint(context, actor),
    listScheduleEntries(context, actor, {
      startAt: now,
      endAt: new Date(latestEnd),
    }),
  ]);
  const overlappingIds = findOverlappingEventIds(entries, now);
  return buildPage(
    rows,
    limit,
    row => [row.sortValue, row.id],
    row => ({
      ...toSportEvent(context, actor, row, home),
      hasOverlap: overlappingIds.has(row.id),
    }),
  );
}
