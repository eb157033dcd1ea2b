import {
  sql,
  type Expression,
  type ExpressionBuilder,
  type SqlBool,
} from 'kysely';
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

function matchFilters(
  eb: ExpressionBuilder<Tables, 'users'>,
  actor: Actor,
  query: PeopleQuery,
): Expression<SqlBool> {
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
  const degreeDistance = sql<number>`users.search_point <-> point(${center.lng}, ${center.lat})`;
  // Not a prepared statement: a rare name needs the trigram index and a common one the point index.
  let search = context.db
    .selectFrom('users')
    .select([
      ...PERSON_COLUMNS,
      selectIsFollowing(actor.userId),
      degreeDistance.as('degreeDistance'),
    ])
    .where(eb => matchFilters(eb, actor, query))
    .where(canListUser(actor, 'users', context.clock.now()))
    .orderBy(degreeDistance)
    .orderBy('users.id')
    .limit(query.limit + 1);
  if (sortKey) {
    search = search.where(
      sql<boolean>`(${degreeDistance}, users.id) > (${sql.join(sortKey)})`,
    );
  }
  return buildPage(
    await search.execute(),
    query.limit,
    row => [row.degreeDistance, row.id],
    row => toPerson(context, row),
  );
}
