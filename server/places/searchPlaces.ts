import type { Point } from '@contract/geo';
import type { Place, PlaceQuery } from '@contract/places';
import { hasProfile, type Session } from '../auth/actor';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { searchTowns } from './searchTowns';
import { searchVenues } from './venues';

/** A ZIP or ZIP+4 code at the end of an address. */
const TRAILING_ZIP_CODE =
  /\b(\d{5})(?:[\s–-]?\d{0,4})[\s,]*(?:usa?|united states)?$/i;
const PARTIAL_ZIP_CODE = /^\d{1,4}$/;
const MAX_ADDRESS_PARTS = 3;

function searchZipCodes(
  db: Database,
  prefix: string,
  limit: number,
): Promise<Place[]> {
  return db
    .selectFrom('zipCodes')
    .innerJoin('towns', 'towns.id', 'zipCodes.townId')
    .select(['towns.name', 'zipCodes.lat', 'zipCodes.lng', 'code as zipCode'])
    .where(eb => eb.between('code', prefix, prefix.padEnd(5, '9')))
    .orderBy('code')
    .limit(limit)
    .execute();
}

/** Also reads a street address: by its ZIP code, or else by the parts after its commas. */
async function searchIndex(
  db: Database,
  text: string,
  origin: Point | undefined,
  limit: number,
): Promise<Place[]> {
  const zipCode = PARTIAL_ZIP_CODE.test(text)
    ? text
    : text.match(TRAILING_ZIP_CODE)?.[1];
  const zipMatches = zipCode ? await searchZipCodes(db, zipCode, limit) : [];
  if (zipMatches.length > 0) {
    return zipMatches;
  }
  const parts = text
    .replace(TRAILING_ZIP_CODE, '')
    .replace(/[\s,\d]+$/, '')
    .split(',');
  for (const index of parts.slice(0, MAX_ADDRESS_PARTS).keys()) {
    const remainder = parts.slice(index).join(' ').trim();
    // Two letters after a comma are a state's code.
    if (index > 0 && remainder.length <= 2) {
      break;
    }
    const towns = await searchTowns(db, remainder, origin, limit);
    if (towns.length > 0) {
      return towns;
    }
  }
  return [];
}

async function findOrigin(
  context: Context,
  session: Session,
  { lat, lng }: PlaceQuery,
): Promise<Point | undefined> {
  if (lat !== undefined && lng !== undefined) {
    return { lat, lng };
  }
  return context.preparedDb
    .selectFrom('users')
    .select(['homeLat as lat', 'homeLng as lng'])
    .where('id', '=', session.userId)
    .executeTakeFirst();
}

/** Lists two venues, the best town, then the rest, so that neither kind pushes the other out of sight. */
export async function searchPlaces(
  context: Context,
  session: Session,
  query: PlaceQuery,
): Promise<Place[]> {
  const origin = await findOrigin(context, session, query);
  const towns = await searchIndex(
    context.preparedDb,
    query.q,
    origin,
    query.limit,
  );
  const venues =
    query.scope === 'all' && origin && hasProfile(session)
      ? await searchVenues(context, session, query, origin)
      : [];
  return [
    ...venues.slice(0, 2),
    ...towns.slice(0, 1),
    ...venues.slice(2),
    ...towns.slice(1),
  ].slice(0, query.limit);
}
