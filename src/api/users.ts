import { apiClient } from '@/api';
import type { OwnUser, UserPatch } from '@contract/users';

export async function fetchOwnUser(signal?: AbortSignal): Promise<OwnUser> {
  const { data } = await apiClient.get<OwnUser>('/me', { signal });
  return data;
}

export async function updateOwnUser(patch: UserPatch): Promise<OwnUser> {
  const { data } = await apiClient.patch<OwnUser>('/me', patch);
  return data;
}
