import { MAX_AGE, MIN_AGE } from '@contract/age';
import type { Page } from '@contract/common';
import type { EventSearch } from '@contract/eventRequests';
import type { SportEvent } from '@contract/events';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { buildPage, decodeCursor, timeSortKeySchema } from '../http/cursor';
import { getHomePoint, toSportEvent } from './eventQuery';
import { listCoveringCellNumbers } from './grid';
import {
  searchFollowedEvents,
  searchNearbyEvents,
  type SearchQuery,
} from './searchQuery';

const FIRST_SORT_KEY = [
  '-infinity',
  '00000000-0000-0000-0000-000000000000',
] as const;

export async function runSearchQuery(
  context: Context,
  actor: Actor,
  search: EventSearch,
  query: SearchQuery,
): Promise<Page<SportEvent>> {
  const { lat, lng } = search;
  const origin =
    lat === undefined || lng === undefined
      ? await getHomePoint(context, actor)
      : { lat, lng };
  const [afterStartAt, afterId] =
    decodeCursor(search.cursor, timeSortKeySchema) ?? FIRST_SORT_KEY;
  const [nearestCell, ...otherCells] = listCoveringCellNumbers(
    origin,
    search.radiusKm,
  );
  const rows = await query(context.preparedDb, {
    ...search,
    ...origin,
    userId: actor.userId,
    now: context.clock.now(),
    nearestCell,
    otherCells,
    ageMin: search.age ?? search.ageMin ?? MIN_AGE,
    ageMax: search.age ?? search.ageMax ?? MAX_AGE,
    afterStartAt,
    afterId,
    rowCount: search.limit + 1,
  });
  return buildPage(
    rows,
    search.limit,
    row => [row.startAt.getTime(), row.id],
    row => toSportEvent(context, actor, row, origin),
  );
}

export function searchEvents(
  context: Context,
  actor: Actor,
  search: EventSearch,
): Promise<Page<SportEvent>> {
  const query = search.following ? searchFollowedEvents : searchNearbyEvents;
  return runSearchQuery(context, actor, search, query);
}
