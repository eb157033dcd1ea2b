import { apiClient } from '@/api';
import type { Page } from '@contract/common';
import type { Point } from '@contract/geo';
import type { NewVenue, Place, PlaceQuery } from '@contract/places';

export async function searchPlaces(
  params: Partial<PlaceQuery>,
  signal: AbortSignal,
): Promise<Place[]> {
  const { data } = await apiClient.get<Page<Place>>('/places', {
    params,
    signal,
  });
  return data.items;
}

export async function fetchNearestTown({ lat, lng }: Point): Promise<Place> {
  const { data } = await apiClient.get<Place>('/places/nearest', {
    params: { lat, lng },
  });
  return data;
}

export async function saveVenue(venue: NewVenue): Promise<Place> {
  const { data } = await apiClient.post<Place>('/places/fields', venue);
  return data;
}

export async function deleteVenue(venueId: string): Promise<void> {
  await apiClient.delete(`/places/fields/${venueId}`);
}
