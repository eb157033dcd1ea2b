import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';

import type { Page } from '@contract/common';
import type { Point } from '@contract/geo';
import type { PeopleQuery, Person } from '@contract/people';
import { listMatchingPositions } from '@contract/positions';
import { canListUser, isInCircleInBulk } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { buildPage, decodeCursor, numberSortKeySchema } from '../http/cursor';
import { createNotFoundError } from '../http/errors';
import { PERSON_COLUMNS } from './columns';
import { selectIsFollowing, toPerson } from './person';
import { matchArea, matchName } from './searchFilters';

/** The nearest users, whose share of matches estimates the selectivity of a search. */
const SAMPLE_SIZE = 1000;
/** Reading more users in order of distance is slower than sorting every match. */
const MAX_SCANNED_USERS = 12_000;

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
  const sortKey = decodeCursor(query.cursor, numberSortKeySchema);
  const center =
    getAreaCenter(query) ?? (await getOwnTownCenter(context, actor));
  const isMatch = matchFilters(actor, query);
  const isAfterCursor = sortKey
    ? sql<boolean>`(degree_distance, id) > (${sql.join(sortKey)})`
    : sql.lit(true);
  const now = context.clock.now();
  const rowCount = query.limit + 1;
  const users = context.db
    .selectFrom('users')
    .selectAll()
    .select(
      sql<number>`search_point <-> point(${center.lng}, ${center.lat})`.as(
        'degreeDistance',
      ),
    );
  const selectPage = (candidates: typeof users) =>
    context.db
      .selectFrom(candidates.as('users'))
      .select(['id', 'degreeDistance'])
      .where(isAfterCursor)
      .orderBy('degreeDistance')
      .orderBy('id')
      .limit(rowCount);
  const selectNearestPage = (userCount: number) =>
    selectPage(users.orderBy('degreeDistance').fetch(userCount, 'with ties'))
      .where(isMatch)
      .where(canListUser(actor, 'users', now));
  const loadRows = (page: ReturnType<typeof selectPage>) =>
    context.db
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

  let rows = await loadRows(selectNearestPage(SAMPLE_SIZE));
  const isCommon = (rows.length / SAMPLE_SIZE) * MAX_SCANNED_USERS >= rowCount;
  if (rows.length < rowCount && isCommon) {
    rows = await loadRows(selectNearestPage(MAX_SCANNED_USERS));
  }
  if (rows.length < rowCount) {
    // OFFSET 0 keeps the planner from reading every user through the point index.
    const allMatches = users
      .where(isMatch)
      .where(canListUser(actor, 'users', now, isInCircleInBulk))
      .offset(0);
    rows = await loadRows(selectPage(allMatches));
  }
  return buildPage(
    rows,
    query.limit,
    row => [row.degreeDistance, row.id],
    row => toPerson(context, row),
  );
}
