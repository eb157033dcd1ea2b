import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import type { Page } from '@contract/common';
import type { Point } from '@contract/geo';
import type { PeopleQuery, Person } from '@contract/people';
import { listMatchingPositions } from '@contract/positions';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { buildPage, decodeCursor, numberSortKeySchema } from '../http/cursor';
import { createNotFoundError } from '../http/errors';
import { PERSON_COLUMNS } from './columns';
import { selectIsFollowing, toPerson } from './person';
import { matchArea, matchName, matchPointBox } from './searchFilters';
import { selectSearchPage } from './searchPage';

function getAreaCenter({ lat, lng }: PeopleQuery): Point | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

function getOwnTownCenter(context: Context, actor: Actor): Promise<Point> {
  return context.preparedDb
    .selectFrom('users')
    .select(['townLat as lat', 'townLng as lng'])
    .where('id', '=', actor.userId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

function matchFilters(actor: Actor, query: PeopleQuery): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'users'>();
  const { q, role, sport, position, bats, throws, level, pitchStyle } = query;
  const areaCenter = getAreaCenter(query);
  const conditions = [
    // Users find themselves by name, but not when they browse.
    q ? eb.and(matchName(q)) : eb('users.id', '<>', actor.userId),
    areaCenter && matchArea(areaCenter, query.radiusKm),
    sport && eb('sports', '@>', eb.val([sport])),
    position && eb('positions', '&&', eb.val(listMatchingPositions(position))),
    // `and` would write IS TRUE, which matches no partial index.
    query.openToSub === undefined
      ? undefined
      : eb('openToSub', '=', query.openToSub),
    // `and` skips the properties that are undefined.
    eb.and({
      role,
      bats,
      throws,
      level,
      pitchStyle,
      classLevel: query.class,
    }),
  ];
  return eb.and(conditions.filter(condition => condition !== undefined));
}

/** The filters by which a nearest-first index skips users. The subs of one class are few, and faster to read by class. */
function matchIndexedFilters(query: PeopleQuery): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'users'>();
  const areaCenter = getAreaCenter(query);
  const isOtherRole = query.role !== undefined && query.role !== 'player';
  return eb.and([
    ...(areaCenter ? [matchPointBox(areaCenter, query.radiusKm)] : []),
    ...(query.openToSub && !query.class ? [eb('openToSub', '=', true)] : []),
    ...(isOtherRole && !query.openToSub ? [eb('role', '<>', 'player')] : []),
  ]);
}

/** Lists the nearest towns first, measured from the searched area or else from the actor's town. */
export async function searchPeople(
  context: Context,
  actor: Actor,
  query: PeopleQuery,
): Promise<Page<Person>> {
  const page = selectSearchPage({
    viewer: actor,
    now: context.clock.now(),
    center: getAreaCenter(query) ?? (await getOwnTownCenter(context, actor)),
    isInScan: matchIndexedFilters(query),
    isMatch: matchFilters(actor, query),
    hasClassFilter: query.class !== undefined,
    afterKey: decodeCursor(query.cursor, numberSortKeySchema),
    rowCount: query.limit + 1,
  });
  const rows = await context.db
    .selectFrom(page.as('page'))
    .innerJoin('users', 'users.id', 'page.id')
    .select([
      ...PERSON_COLUMNS,
      'degreeDistance',
      selectIsFollowing(actor.userId),
    ])
    .orderBy('degreeDistance')
    .orderBy('page.id')
    .execute();
  return buildPage(
    rows,
    query.limit,
    row => [row.degreeDistance, row.id],
    row => toPerson(context, row),
  );
}
