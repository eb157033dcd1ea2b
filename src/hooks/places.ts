import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  deleteVenue,
  fetchNearestTown,
  saveVenue,
  searchPlaces,
} from '@/api/places';
import { useDevice } from '@/hooks/useDevice';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import type { PlaceRules } from '@/utils/placePurposes';
import {
  parseCoordinates,
  type CoordinateProblem,
} from '@contract/coordinates';
import type { Point } from '@contract/geo';
import type { NewVenue, Place } from '@contract/places';

const PLACES_KEY = ['places'];
const RESULT_COUNT = 7;
/** An approximate position would put a public pin on the wrong field. */
const MAX_PIN_ERROR_METERS = 500;

interface PlaceResults {
  places: Place[];
  problem?: Exclude<CoordinateProblem, 'unreadable'>;
}

type DevicePlaceResult =
  | { place: Place; problem?: never }
  | {
      place?: never;
      problem: 'denied' | 'blocked' | 'unavailable' | 'approximate';
    };

async function resolvePoint(
  { lat, lng }: Point,
  rules: PlaceRules,
): Promise<Place> {
  const town = await fetchNearestTown({ lat, lng });
  return rules.isExact ? { name: town.name, lat, lng } : town;
}

async function findPlaces(
  text: string,
  rules: PlaceRules,
  signal: AbortSignal,
): Promise<PlaceResults> {
  const { point, problem } = parseCoordinates(text);
  if (point) {
    return { places: [await resolvePoint(point, rules)] };
  }
  if (problem !== 'unreadable') {
    return { places: [], problem };
  }
  const scope = rules.hasVenues ? 'all' : 'towns';
  return {
    places: await searchPlaces({ q: text, scope, limit: RESULT_COUNT }, signal),
  };
}

/** `text` is a name, a ZIP code, coordinates or a maps link. Empty text lists saved fields. */
export function usePlaceSearch(
  text: string,
  rules: PlaceRules,
): UseQueryResult<PlaceResults> {
  return useQuery({
    queryKey: [...PLACES_KEY, text, rules],
    queryFn: ({ signal }) => findPlaces(text, rules, signal),
    enabled: text !== '' || rules.hasVenues,
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
}

/** Asks for the location permission, then names the device's position. */
export function useDevicePlace(
  rules: PlaceRules,
): UseMutationResult<DevicePlaceResult, Error, void> {
  const { permissions, location } = useDevice();
  return useMutation({
    async mutationFn(): Promise<DevicePlaceResult> {
      const status = await permissions.request('location');
      if (status !== 'granted') {
        return { problem: status };
      }
      const position = await location.getCurrentPosition().catch(() => null);
      if (!position) {
        return { problem: 'unavailable' };
      }
      if (
        rules.isPublic &&
        rules.isExact &&
        position.accuracyMeters > MAX_PIN_ERROR_METERS
      ) {
        return { problem: 'approximate' };
      }
      return { place: await resolvePoint(position, rules) };
    },
  });
}

export function useSaveVenue(): UseMutationResult<Place, Error, NewVenue> {
  const queryClient = useQueryClient();
  return useGuardedMutation({
    mutationFn: saveVenue,
    hasInlineError: true,
    onSuccess: () => queryClient.removeQueries({ queryKey: PLACES_KEY }),
  });
}

export function useDeleteVenue(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useGuardedMutation({
    mutationFn: deleteVenue,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PLACES_KEY }),
  });
}
