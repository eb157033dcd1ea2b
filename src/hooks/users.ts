import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchOwnUser, updateOwnUser } from '@/api/users';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { MINUTE_MS } from '@contract/time';
import type { OwnUser, UserPatch } from '@contract/users';

export const OWN_USER_KEY = ['me'];
/** Followed by the owner's id. */
export const RESUME_KEY = ['resume'];

/** Most pages read the own user, and every local change writes it to the cache. */
const OWN_USER_STALE_TIME_MS = 5 * MINUTE_MS;

export function useOwnUser(): UseQueryResult<OwnUser> {
  return useQuery({
    queryKey: OWN_USER_KEY,
    queryFn: ({ signal }) => fetchOwnUser(signal),
    staleTime: OWN_USER_STALE_TIME_MS,
  });
}

export function useUpdateOwnUser(
  options: { hasInlineError?: boolean } = {},
): UseMutationResult<OwnUser, Error, UserPatch> {
  const queryClient = useQueryClient();
  return useGuardedMutation({
    ...options,
    mutationFn: updateOwnUser,
    // Patches run one at a time, so that an earlier reply never replaces a later one.
    scope: { id: 'ownUser' },
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: OWN_USER_KEY, exact: true });
      queryClient.setQueryData(OWN_USER_KEY, user);
      queryClient.invalidateQueries({ queryKey: [...RESUME_KEY, user.id] });
    },
  });
}
