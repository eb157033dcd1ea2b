import { sql, type RawBuilder } from 'kysely';

import { KM_PER_DEGREE, toRadians, type Point } from '@contract/geo';
import { buildDistanceKm } from '../db/distance';

function listWholeDegrees(center: number, margin: number): number[] {
  const first = Math.floor(center - margin);
  const length = Math.floor(center + margin) - first + 1;
  return Array.from({ length }, (_, index) => first + index);
}

/** Distance from `point` to the `lat` and `lng` columns of `table`. */
export function buildRowDistanceKm(
  table: string,
  point: Point,
): RawBuilder<number> {
  return buildDistanceKm(point, {
    lat: sql.ref<number>(`${table}.lat`),
    lng: sql.ref<number>(`${table}.lng`),
  });
}

/** Uses the index of `table` on (floor(lat), floor(lng)). */
export function isWithinRadius(
  table: string,
  point: Point,
  radiusKm: number,
): RawBuilder<boolean> {
  const latMargin = radiusKm / KM_PER_DEGREE;
  const highestLat = Math.min(90, Math.abs(point.lat) + latMargin);
  const lngMargin = Math.min(180, latMargin / Math.cos(toRadians(highestLat)));
  const longitudes = listWholeDegrees(point.lng, lngMargin).map(
    lng => ((lng + 540) % 360) - 180,
  );
  return sql<boolean>`(
    floor(${sql.ref(`${table}.lat`)}) = any(${listWholeDegrees(point.lat, latMargin)})
    and floor(${sql.ref(`${table}.lng`)}) = any(${longitudes})
    and ${buildRowDistanceKm(table, point)} <= ${radiusKm})`;
}
