import { sql, type RawBuilder } from 'kysely';

import type { EventFilters } from '@contract/eventRequests';
import type { Point } from '@contract/geo';
import { isAvailableTo, isBlockedInBulk } from '../access';
import { buildDistanceKm } from '../db/distance';
import {
  precompileQuery,
  type BindParameter,
  type PrecompiledQuery,
} from '../db/precompiledQuery';
import { selectVisibleEvents, type VisibleEventRow } from './eventQuery';

const FILTER_COLUMNS = {
  sport: 'listing.sport',
  type: 'listing.type',
  class: 'listing.classLevel',
  level: 'listing.level',
  pitchStyle: 'listing.pitchStyle',
  position: 'listing.position',
};

type FilterName = keyof typeof FILTER_COLUMNS;
const FILTER_NAMES = Object.keys(FILTER_COLUMNS) as FilterName[];

interface SearchValues extends Point, Pick<EventFilters, FilterName> {
  userId: string;
  now: Date;
  radiusKm: number;
  nearestCell: number;
  otherCells: number[];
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

function buildMatchCondition(
  bind: BindSearchValue,
  filterNames: FilterName[],
): RawBuilder<boolean> {
  const conditions = [
    sql`(listing.start_at, listing.event_id) > (${bind('afterStartAt')}, ${bind('afterId')})`,
    sql`listing.end_at > ${bind('now')}`,
    sql`listing.age_max >= ${bind('ageMin')} and listing.age_min <= ${bind('ageMax')}`,
    ...filterNames.map(
      name => sql`${sql.ref(FILTER_COLUMNS[name])} = ${bind(name)}`,
    ),
  ];
  return sql`${sql.join(conditions, sql` and `)}`;
}

/**
 * `selectPageIds` builds a query for the ids of one page. Its `isMatch` is a condition on a table named `listing`.
 * Each combination of filters has its own statement, so that its plan can use the best index.
 */
export function defineSearchQuery(
  selectPageIds: (
    bind: BindSearchValue,
    isMatch: RawBuilder<boolean>,
  ) => RawBuilder<unknown>,
): SearchQuery {
  const queriesByFilterNames: Record<string, SearchQuery> = {};
  const compileSearch = (filterNames: FilterName[]): SearchQuery =>
    precompileQuery((db, bind) => {
      const pageIds = selectPageIds(
        bind,
        buildMatchCondition(bind, filterNames),
      );
      return selectVisibleEvents(db, bind('userId'), (viewer, hostAlias) =>
        isAvailableTo(viewer, hostAlias, isBlockedInBulk),
      )
        .where(sql<boolean>`events.id = any(array(${pageIds}))`)
        .orderBy('events.startAt')
        .orderBy('events.id');
    });
  return (db, values) => {
    const filterNames = FILTER_NAMES.filter(name => values[name] !== undefined);
    const key = filterNames.join();
    queriesByFilterNames[key] ??= compileSearch(filterNames);
    return queriesByFilterNames[key](db, values);
  };
}

/** Condition on a table named `listing`. */
export function hasUnblockedHost(bind: BindSearchValue): RawBuilder<boolean> {
  return sql`not ${isBlockedInBulk(bind('userId'), sql.ref('listing.hostId'))}`;
}

/** Reads one page of listings in index order. */
function selectListingPage(
  bind: BindSearchValue,
  condition: RawBuilder<boolean>,
): RawBuilder<unknown> {
  return sql`(
    select listing.event_id, listing.start_at from event_listings as listing
    where ${condition} and ${hasUnblockedHost(bind)}
      and (listing.listed_from is null or listing.listed_from <= ${bind('now')})
    order by listing.start_at, listing.event_id limit ${bind('rowCount')})`;
}

/** Merges one page from each cell. If the nearest cell fills a page, the others are read only up to its last start. */
export const searchNearbyEvents = defineSearchQuery((bind, isMatch) => {
  const isNearbyMatch = sql`${isMatch} and ${isWithinSearchRadius(bind)}`;
  const nearestPage = selectListingPage(
    bind,
    sql`listing.cell = ${bind('nearestCell')} and ${isNearbyMatch}`,
  );
  const latestStartAt = sql`coalesce(
    (select max(start_at) from nearest_page having count(*) = ${bind('rowCount')}), 'infinity')`;
  const otherPage = selectListingPage(
    bind,
    sql`listing.cell = other.cell and listing.start_at <= ${latestStartAt} and ${isNearbyMatch}`,
  );
  return sql`
    with nearest_page as materialized ${nearestPage}
    select event_id from (
      select * from nearest_page
      union all
      select page.* from (select unnest(${bind('otherCells')}::integer[]) as cell) as other,
        lateral ${otherPage} as page) as pages
    order by start_at, event_id limit ${bind('rowCount')}`;
});

/** Merges one page from each followed host. */
export const searchFollowedEvents = defineSearchQuery((bind, isMatch) => {
  const hostPage = selectListingPage(
    bind,
    sql`listing.host_id = follows.followee_id and ${isMatch}`,
  );
  return sql`
    select page.event_id from follows, lateral ${hostPage} as page
    where follows.follower_id = ${bind('userId')}
    order by page.start_at, page.event_id limit ${bind('rowCount')}`;
});
