import { sql, type RawBuilder } from 'kysely';
import * as v from 'valibot';

import { MAX_AGE, MIN_AGE } from '@contract/age';
import { idSchema, type Page } from '@contract/common';
import type { EventSearch } from '@contract/eventRequests';
import type { SportEvent } from '@contract/events';
import type { Point } from '@contract/geo';
import { isBlockedBetween } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { buildPage, cursorTimeSchema, decodeCursor } from '../http/cursor';
import { buildRowDistanceKm } from '../places/degreeGrid';
import { getHomePoint, selectVisibleEvents, toSportEvent } from './eventQuery';
import { listCoveringCellNumbers } from './grid';

const FIRST_SORT_KEY = ['-infinity', '00000000-0000-0000-0000-000000000000'];
const sortKeySchema = v.tuple([cursorTimeSchema, idSchema]);

/** The index ranges to read: a table named `partition`, and the condition that selects the listings of one. */
interface Partitions {
  table: RawBuilder<unknown>;
  condition: RawBuilder<boolean>;
}

function buildCellPartitions(origin: Point, radiusKm: number): Partitions {
  return {
    table: sql`unnest(${listCoveringCellNumbers(origin, radiusKm)}::integer[]) as partition (cell)`,
    condition: sql`listing.cell = partition.cell and ${buildRowDistanceKm('listing', origin)} <= ${radiusKm}`,
  };
}

function buildFolloweePartitions(actor: Actor): Partitions {
  return {
    table: sql`(select followee_id from follows where follower_id = ${actor.userId}) as partition`,
    condition: sql`listing.host_id = partition.followee_id`,
  };
}

/** An absent `value` is bound as null, so that every search shares one prepared statement. */
function matchesFilter(column: string, value?: string): RawBuilder<boolean> {
  return sql`(${value ?? null}::text is null or ${sql.ref(column)} = ${value ?? null})`;
}

/** Takes one page from each partition in index order, then merges them. */
function selectPageIds(
  actor: Actor,
  search: EventSearch,
  partitions: Partitions,
  now: Date,
): RawBuilder<string[]> {
  const [afterStartAt, afterId] =
    decodeCursor(search.cursor, sortKeySchema) ?? FIRST_SORT_KEY;
  const rowCount = sql.lit(search.limit + 1);
  return sql`array(
    select page.event_id from ${partitions.table}, lateral (
      select listing.event_id, listing.start_at from event_listings as listing
      where ${partitions.condition}
        and (listing.start_at, listing.event_id) > (${afterStartAt}, ${afterId})
        and listing.end_at > ${now}
        and (listing.listed_from is null or listing.listed_from <= ${now})
        and listing.age_max >= ${search.age ?? search.ageMin ?? MIN_AGE}
        and listing.age_min <= ${search.age ?? search.ageMax ?? MAX_AGE}
        and ${matchesFilter('listing.sport', search.sport)}
        and ${matchesFilter('listing.type', search.type)}
        and ${matchesFilter('listing.classLevel', search.class)}
        and ${matchesFilter('listing.level', search.level)}
        and ${matchesFilter('listing.pitchStyle', search.pitchStyle)}
        and ${matchesFilter('listing.position', search.position)}
        and not ${isBlockedBetween(actor.userId, sql.ref('listing.hostId'))}
      order by listing.start_at, listing.event_id limit ${rowCount}
    ) as page
    order by page.start_at, page.event_id limit ${rowCount})`;
}

export async function searchEvents(
  context: Context,
  actor: Actor,
  search: EventSearch,
): Promise<Page<SportEvent>> {
  const { lat, lng } = search;
  const origin =
    lat === undefined || lng === undefined
      ? await getHomePoint(context, actor)
      : { lat, lng };
  const partitions = search.following
    ? buildFolloweePartitions(actor)
    : buildCellPartitions(origin, search.radiusKm);
  const pageIds = selectPageIds(actor, search, partitions, context.clock.now());
  const rows = await selectVisibleEvents(context, actor)
    .where(sql<boolean>`events.id = any(${pageIds})`)
    .orderBy('events.startAt')
    .orderBy('events.id')
    .execute();
  return buildPage(
    rows,
    search.limit,
    row => [row.startAt.getTime(), row.id],
    row => toSportEvent(context, actor, row, origin),
  );
}
