import { sql, type RawBuilder } from 'kysely';

import type { EventFilters } from '@contract/eventRequests';
import type { Point } from '@contract/geo';
import { isAvailableTo, isBlockedBetween } from '../access';
import { buildDistanceKm } from '../db/distance';
import {
  precompileQuery,
  type BindParameter,
  type PrecompiledQuery,
} from '../db/precompiledQuery';
import { selectVisibleEvents, type VisibleEventRow } from './eventQuery';

const FILTER_COLUMNS = [
  ['sport', 'listing.sport'],
  ['type', 'listing.type'],
  ['class', 'listing.classLevel'],
  ['level', 'listing.level'],
  ['pitchStyle', 'listing.pitchStyle'],
  ['position', 'listing.position'],
] as const;

type FilterName = (typeof FILTER_COLUMNS)[number][0];

interface SearchValues extends Point, Pick<EventFilters, FilterName> {
  userId: string;
  now: Date;
  radiusKm: number;
  cells: number[];
  ageMin: number;
  ageMax: number;
  afterStartAt: Date | '-infinity';
  afterId: string;
  rowCount: number;
}

export type SearchQuery = PrecompiledQuery<SearchValues, VisibleEventRow>;
type BindSearchValue = BindParameter<SearchValues>;

/** Condition on a table named `listing`. */
export function isWithinSearchRadius(
  bind: BindSearchValue,
): RawBuilder<boolean> {
  const distanceKm = buildDistanceKm(
    { lat: bind('lat'), lng: bind('lng') },
    { lat: sql.ref('listing.lat'), lng: sql.ref('listing.lng') },
  );
  return sql`${distanceKm} <= ${bind('radiusKm')}`;
}

/** Condition on a table named `listing`. An absent filter is bound as null, so that every search shares one statement. */
export function matchesSearch(bind: BindSearchValue): RawBuilder<boolean> {
  const filters = FILTER_COLUMNS.map(
    ([name, column]) =>
      sql`(${bind(name)}::text is null or ${sql.ref(column)} = ${bind(name)})`,
  );
  return sql`(listing.start_at, listing.event_id) > (${bind('afterStartAt')}, ${bind('afterId')})
    and listing.end_at > ${bind('now')}
    and listing.age_max >= ${bind('ageMin')} and listing.age_min <= ${bind('ageMax')}
    and ${sql.join(filters, sql` and `)}`;
}

/** `selectPageIds` builds a query for the ids of one page. */
export function defineSearchQuery(
  selectPageIds: (bind: BindSearchValue) => RawBuilder<unknown>,
): SearchQuery {
  return precompileQuery((db, bind) =>
    selectVisibleEvents(db, bind('userId'), isAvailableTo)
      .where(sql<boolean>`events.id = any(array(${selectPageIds(bind)}))`)
      .orderBy('events.startAt')
      .orderBy('events.id'),
  );
}

/** Takes one page in index order for each row of `partitions`, then merges the pages. */
function selectMergedPageIds(
  bind: BindSearchValue,
  partitions: RawBuilder<unknown>,
  isInPartition: RawBuilder<boolean>,
): RawBuilder<unknown> {
  return sql`
    select page.event_id from ${partitions} as partition, lateral (
      select listing.event_id, listing.start_at from event_listings as listing
      where ${isInPartition} and ${matchesSearch(bind)}
        and (listing.listed_from is null or listing.listed_from <= ${bind('now')})
        and not ${isBlockedBetween(bind('userId'), sql.ref('listing.hostId'))}
      order by listing.start_at, listing.event_id limit ${bind('rowCount')}
    ) as page
    order by page.start_at, page.event_id limit ${bind('rowCount')}`;
}

export const searchNearbyEvents = defineSearchQuery(bind =>
  selectMergedPageIds(
    bind,
    sql`(select unnest(${bind('cells')}::integer[]) as cell)`,
    sql`listing.cell = partition.cell and ${isWithinSearchRadius(bind)}`,
  ),
);

export const searchFollowedEvents = defineSearchQuery(bind =>
  selectMergedPageIds(
    bind,
    sql`(select followee_id from follows where follower_id = ${bind('userId')})`,
    sql`listing.host_id = partition.followee_id`,
  ),
);
