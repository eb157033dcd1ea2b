import { apiClient } from '@/api';
import type { Page } from '@contract/common';
import type { FollowListName, PeopleFilters, Person } from '@contract/people';

export async function searchPeople(
  filters: PeopleFilters,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<Person>> {
  const { data } = await apiClient.get<Page<Person>>('/users', {
    params: { ...filters, cursor },
    signal,
  });
  return data;
}

export async function fetchFollowList(
  userId: string,
  listName: FollowListName,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<Person>> {
  const { data } = await apiClient.get<Page<Person>>(
    `/users/${encodeURIComponent(userId)}/${listName}`,
    { params: { cursor }, signal },
  );
  return data;
}

export async function followUser(followeeId: string): Promise<void> {
  await apiClient.post('/follows', { followeeId });
}

export async function unfollowUser(followeeId: string): Promise<void> {
  await apiClient.delete(`/follows/${followeeId}`);
}
