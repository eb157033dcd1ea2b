import { sql, type Expression, type RawBuilder } from 'kysely';

import { EARTH_RADIUS_KM } from '@contract/geo';

type Coordinate = number | Expression<number>;

interface SqlPoint {
  lat: Coordinate;
  lng: Coordinate;
}

/** SQL form of `getDistanceKm`. */
export function buildDistanceKm(
  from: SqlPoint,
  to: SqlPoint,
): RawBuilder<number> {
  return sql<number>`(${sql.lit(2 * EARTH_RADIUS_KM)} * asin(sqrt(least(1,
    sin(radians(${to.lat}::float8 - ${from.lat}::float8) / 2) ^ 2
    + cos(radians(${from.lat}::float8)) * cos(radians(${to.lat}::float8))
    * sin(radians(${to.lng}::float8 - ${from.lng}::float8) / 2) ^ 2))))`;
}
