import type { Point } from '@contract/geo';

/** Opens the Google Maps app where it is installed, and its website otherwise. */
export function getDirectionsUrl({ lat, lng }: Point): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`;
}
