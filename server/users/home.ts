import type { DistanceUnit } from '@contract/enums';
import type { Point } from '@contract/geo';
import type { Database } from '../db/database';
import { findNearestTown } from '../places/nearestTown';
import { findTimeZone } from '../places/timeZones';
import type { UsersTable } from './tables';

interface Home {
  columns: Pick<
    UsersTable,
    'homeLat' | 'homeLng' | 'homeTimeZone' | 'homePlace' | 'townLat' | 'townLng'
  >;
  defaultDistanceUnit: DistanceUnit;
}

export async function resolveHome(db: Database, point: Point): Promise<Home> {
  const town = await findNearestTown(db, point);
  return {
    columns: {
      homeLat: point.lat,
      homeLng: point.lng,
      homeTimeZone: findTimeZone(point),
      homePlace: town.name,
      townLat: town.lat,
      townLng: town.lng,
    },
    defaultDistanceUnit: town.countryCode === 'US' ? 'mi' : 'km',
  };
}
