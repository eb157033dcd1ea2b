import { sql, type Selectable } from 'kysely';

import type { Point } from '@contract/geo';
import {
  PLACE_LIMITS,
  type NewVenue,
  type Place,
  type PlaceQuery,
} from '@contract/places';
import { isAvailableTo } from '../access';
import type { Actor } from '../auth/actor';
import type { Context } from '../context';
import { acquireAdvisoryLock } from '../db/locks';
import { ApiError, createNotFoundError } from '../http/errors';
import { flagPublicText } from '../safety/wordFilter';
import { buildRowDistanceKm, isWithinRadius } from './degreeGrid';
import { findNearestTown } from './nearestTown';
import { expandAbbreviation, splitWords } from './searchKeys';
import type { PlacesTables } from './tables';

const PUBLIC_VENUE_RADIUS_KM = 100;
const VENUE_ORDER = sql`own_saved_at desc, distance_km`;

function toPlace(actor: Actor, row: Selectable<PlacesTables['venues']>): Place {
  return {
    name: `${row.name}, ${row.townName}`,
    lat: row.lat,
    lng: row.lng,
    address: row.address,
    venue: {
      id: row.id,
      isOwn: row.ownerId === actor.userId,
      isPublic: row.isPublic,
    },
  };
}

/** Each word follows a space, so that LIKE can match the start of any word. */
function buildSearchText(text: string): string {
  return ` ${splitWords(text).map(expandAbbreviation).join(' ')}`;
}

/** Lists the actor's own venues, newest first, then the public ones nearest to `origin`. */
export async function searchVenues(
  context: Context,
  actor: Actor,
  { q, limit }: PlaceQuery,
  origin: Point,
): Promise<Place[]> {
  const words = splitWords(q);
  if (q && words.length === 0) {
    return [];
  }
  const isOwn = sql<boolean>`venues.owner_id = ${actor.userId}`;
  const matches = context.db
    .selectFrom('venues')
    .select([
      sql`case when ${isOwn} then saved_at else '-infinity' end`.as(
        'ownSavedAt',
      ),
      buildRowDistanceKm('venues', origin).as('distanceKm'),
    ])
    .selectAll()
    .where(
      sql<boolean>`(${isOwn} or (is_public and ${isWithinRadius('venues', origin, PUBLIC_VENUE_RADIUS_KM)}))`,
    )
    .where(eb =>
      eb.and(
        words.map(word =>
          eb.or([
            eb('venues.searchText', 'like', `% ${word}%`),
            eb('venues.searchText', 'like', `% ${expandAbbreviation(word)}%`),
          ]),
        ),
      ),
    )
    .orderBy(VENUE_ORDER);
  // Sorting comes first, so that owners are checked only until the page is full.
  const rows = await context.db
    .selectFrom(matches.as('venues'))
    .innerJoin('users', 'users.id', 'venues.ownerId')
    .selectAll('venues')
    .where(isAvailableTo(actor, 'users'))
    .orderBy(VENUE_ORDER)
    .limit(limit)
    .execute();
  return rows.map(row => toPlace(actor, row));
}

/** Saving a name again in the same town updates that venue, so a retry adds nothing. */
export function saveVenue(
  context: Context,
  actor: Actor,
  venue: NewVenue,
): Promise<Place> {
  return context.db.transaction().execute(async transaction => {
    await acquireAdvisoryLock(transaction, `venues:${actor.userId}`);
    const town = await findNearestTown(transaction, venue);
    const values = {
      ...venue,
      address: venue.address || null,
      ownerId: actor.userId,
      townName: town.name,
      searchText: buildSearchText(
        `${venue.name} ${venue.address ?? ''} ${town.name}`,
      ),
      savedAt: context.clock.now(),
    };
    const row = await transaction
      .insertInto('venues')
      .values(values)
      .onConflict(conflict =>
        conflict.columns(['ownerId', 'name', 'townName']).doUpdateSet(values),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    const { venueCount } = await transaction
      .selectFrom('venues')
      .select(sql<number>`count(*)::integer`.as('venueCount'))
      .where('ownerId', '=', actor.userId)
      .executeTakeFirstOrThrow();
    if (venueCount > PLACE_LIMITS.venuesPerUser) {
      throw new ApiError(409, 'places.errors.too_many_fields', {
        values: { limit: PLACE_LIMITS.venuesPerUser },
      });
    }
    if (venue.isPublic) {
      await flagPublicText(transaction, context, {
        targetKind: 'profile',
        targetId: actor.userId,
        authorId: actor.userId,
        texts: [venue.name, venue.address ?? ''],
      });
    }
    return toPlace(actor, row);
  });
}

/** Events keep their own copy of a place, so none changes. */
export async function deleteVenue(
  context: Context,
  actor: Actor,
  venueId: string,
): Promise<void> {
  await context.db
    .deleteFrom('venues')
    .where('id', '=', venueId)
    .where('ownerId', '=', actor.userId)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
