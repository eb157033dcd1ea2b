import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import * as v from 'valibot';

import { idSchema, type Page } from '@contract/common';
import type { Point } from '@contract/geo';
import type { PeopleQuery, Person } from '@contract/people';
import { listMatchingPositions } from '@contract/positions';
import { canListUser } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { buildPage, decodeCursor } from '../http/cursor';
import { createNotFoundError } from '../http/errors';
import { PERSON_COLUMNS } from './columns';
import { selectIsFollowing, toPerson } from './person';
import { matchArea, matchName } from './searchFilters';

const NEAREST_USER_COUNT = 4000;

const sortKeySchema = v.tuple([v.pipe(v.number(), v.finite()), idSchema]);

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
    // `and` skips the properties that are undefined.
    eb.and({
      role,
      bats,
      throws,
      level,
      pitchStyle,
      classLevel: query.class,
      openToSub: query.openToSub,
    }),
  ];
  return eb.and(conditions.filter(condition => condition !== undefined));
}

/** Lists the nearest towns first, measured from the searched area or else from the actor's town. */
export async function searchPeople(
  context: Context,
  actor: Actor,
  query: PeopleQuery,
): Promise<Page<Person>> {
  const sortKey = decodeCursor(query.cursor, sortKeySchema);
  const center =
    getAreaCenter(query) ?? (await getOwnTownCenter(context, actor));
  const isMatch = matchFilters(actor, query);
  const isAfterCursor = sortKey
    ? sql<boolean>`(degree_distance, id) > (${sql.join(sortKey)})`
    : sql.lit(true);
  const usersByDistance = context.db
    .selectFrom('users')
    .selectAll()
    .select(
      sql<number>`search_point <-> point(${center.lng}, ${center.lat})`.as(
        'degreeDistance',
      ),
    )
    .orderBy('degreeDistance');

  const selectPage = (candidates: typeof usersByDistance) =>
    context.db
      .selectFrom(candidates.as('users'))
      .select([
        ...PERSON_COLUMNS,
        'degreeDistance',
        selectIsFollowing(actor.userId),
      ])
      .where(isAfterCursor)
      .where(canListUser(actor, 'users', context.clock.now()))
      .orderBy('degreeDistance')
      .orderBy('id')
      .limit(query.limit + 1);

  // A common name fills its page from the nearest users, through the point index.
  let rows = await selectPage(
    usersByDistance.fetch(NEAREST_USER_COUNT, 'with ties'),
  )
    .where(isMatch)
    .execute();
  if (rows.length <= query.limit) {
    // A rare one has few matches to sort. OFFSET 0 keeps the access check after that sort.
    rows = await selectPage(
      usersByDistance.where(isMatch).orderBy('id').offset(0),
    ).execute();
  }
  return buildPage(
    rows,
    query.limit,
    row => [row.degreeDistance, row.id],
    row => toPerson(context, row),
  );
}
