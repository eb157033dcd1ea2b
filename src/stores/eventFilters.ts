import { create } from 'zustand';

import { subscribeToProfileChange } from '@/stores/session';
import type {
  ClassLevel,
  CompetitionLevel,
  EventType,
  PitchStyle,
  Position,
  Sport,
} from '@contract/enums';
import type { EventFilters } from '@contract/eventRequests';
import { DEFAULT_RADIUS_KM } from '@contract/geo';
import type { Place } from '@contract/places';
import { clearFieldsOutsideSport } from '@/utils/sportFields';

/** Null means that the criterion is not applied. */
interface Criteria {
  sport: Sport | null;
  type: EventType | null;
  ageMin: number | null;
  ageMax: number | null;
  classLevel: ClassLevel | null;
  level: CompetitionLevel | null;
  pitchStyle: PitchStyle | null;
  position: Position | null;
}

export interface DiscoverFilters extends Criteria {
  /** Null searches around the user's home. */
  place: Place | null;
  radiusKm: number;
  isFollowing: boolean;
}

const NO_CRITERIA: Criteria = {
  sport: null,
  type: null,
  ageMin: null,
  ageMax: null,
  classLevel: null,
  level: null,
  pitchStyle: null,
  position: null,
};

const DEFAULT_FILTERS: DiscoverFilters = {
  ...NO_CRITERIA,
  place: null,
  radiusKm: DEFAULT_RADIUS_KM,
  isFollowing: false,
};

export const useEventFilters = create<DiscoverFilters>(() => DEFAULT_FILTERS);

subscribeToProfileChange(() => useEventFilters.setState(DEFAULT_FILTERS));

export function updateEventFilters(changes: Partial<DiscoverFilters>): void {
  useEventFilters.setState(filters =>
    clearFieldsOutsideSport({ ...filters, ...changes }),
  );
}

/** Keeps the place and the radius. */
export function clearEventFilters(): void {
  updateEventFilters({ ...NO_CRITERIA, isFollowing: false });
}

/** The two bounds of the age range count as one criterion. */
export function countCriteria(filters: Criteria): number {
  const {
    sport,
    type,
    ageMin,
    ageMax,
    classLevel,
    level,
    pitchStyle,
    position,
  } = filters;
  return [
    sport,
    type,
    ageMin ?? ageMax,
    classLevel,
    level,
    pitchStyle,
    position,
  ].filter(value => value !== null).length;
}

export function toSearchParams(filters: DiscoverFilters): EventFilters {
  return {
    lat: filters.place?.lat,
    lng: filters.place?.lng,
    radiusKm: filters.radiusKm,
    sport: filters.sport ?? undefined,
    type: filters.type ?? undefined,
    ageMin: filters.ageMin ?? undefined,
    ageMax: filters.ageMax ?? undefined,
    class: filters.classLevel ?? undefined,
    level: filters.level ?? undefined,
    pitchStyle: filters.pitchStyle ?? undefined,
    position: filters.position ?? undefined,
    following: filters.isFollowing || undefined,
  };
}
