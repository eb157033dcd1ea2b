import type { SportEvent } from '@contract/events';

/** Matches an address that ends with a ZIP code or a state code. */
const COMPLETE_ADDRESS_PATTERN = /(\s\d{5}(-\d{4})?|,.*\b[A-Z]{2})$/;

/** Prefers `address`, because the point of a venue can be only the center of its town or ZIP code. */
export function getDestination({
  placeName,
  address,
  lat,
  lng,
}: Pick<SportEvent, 'placeName' | 'address' | 'lat' | 'lng'>): string {
  if (!address) {
    return `${lat},${lng}`;
  }
  const townAndRegion = placeName.split(', ').slice(-2);
  return COMPLETE_ADDRESS_PATTERN.test(address)
    ? address
    : [address, ...townAndRegion].join(', ');
}

/** Opens the Google Maps app where it is installed, and its website otherwise. */
export function getDirectionsUrl(destination: string): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(destination)}`;
}
