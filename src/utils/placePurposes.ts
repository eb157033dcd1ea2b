/** `town` is the place of an availability post, and `venue` is the point of a new field. */
export type PlacePurpose =
  'home' | 'search' | 'town' | 'event' | 'game' | 'venue';

export interface PlaceRules {
  /** Offers saved fields, and adding one. */
  hasVenues: boolean;
  /** Other people will see the point, so a minor is not offered the device's location. */
  isPublic: boolean;
  /** Keeps a device or pasted point instead of its town's center. */
  isExact: boolean;
}

export const PLACE_RULES: Record<PlacePurpose, PlaceRules> = {
  home: { hasVenues: false, isPublic: false, isExact: true },
  search: { hasVenues: false, isPublic: false, isExact: true },
  town: { hasVenues: false, isPublic: true, isExact: false },
  event: { hasVenues: true, isPublic: true, isExact: true },
  game: { hasVenues: true, isPublic: false, isExact: false },
  venue: { hasVenues: false, isPublic: true, isExact: true },
};
