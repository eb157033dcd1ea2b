export const EARTH_RADIUS_KM = 6371;
export const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);
export const KM_PER_MILE = 1.609344;
export const MIN_RADIUS_KM = 5;
export const MAX_RADIUS_KM = 200;
export const DEFAULT_RADIUS_KM = 40;

export interface Point {
  lat: number;
  lng: number;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
