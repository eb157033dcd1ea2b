import { sql } from 'kysely';

import type { Point } from '@contract/geo';
import type { Database } from '../db/database';
import { buildRowDistanceKm, isWithinRadius } from './degreeGrid';

/** Past this distance, the nearest town is selected regardless of its population. */
const WEIGHTED_RADIUS_KM = 20;
/** No point on earth is farther from a town than the last radius. */
const SEARCH_RADII_KM = [WEIGHTED_RADIUS_KM, 100, 250, 500, 1000, 2000, 5000];

interface Town extends Point {
  name: string;
  /** ISO 3166 code, such as "US". */
  countryCode: string;
}

/**
 * Returns the name and center of the town that a resident of `point` would
 * name. Distances are weighted by size, and each US ZIP code represents its
 * town, so the edge of a city is not named after a small neighbor.
 */
export async function findNearestTown(
  db: Database,
  point: Point,
): Promise<Town> {
  for (const radiusKm of SEARCH_RADII_KM) {
    const weight = radiusKm === WEIGHTED_RADIUS_KM ? sql`area_weight` : sql`1`;
    const { rows } = await sql<Town>`
      select name, lat, lng, left(region_code, 2) as country_code from towns where id = (
        select town_id from (
          select id as town_id, lat, lng, area_weight, false as is_zip_code from towns
          union all
          select town_id, lat, lng, area_weight, true from zip_codes
        ) as anchor
        where ${isWithinRadius('anchor', point, radiusKm)}
        order by ${buildRowDistanceKm('anchor', point)} / ${weight}, is_zip_code, area_weight desc
        limit 1)`.execute(db);
    if (rows.length > 0) {
      return rows[0];
    }
  }
  throw new Error('The towns table is empty: loadPlaces has not run');
}
