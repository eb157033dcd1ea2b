import { useMemo } from 'react';
import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchFamily, fetchFamilyUnread } from '@/api/family';
import { switchProfile } from '@/api/session';
import { useSocketFrame } from '@/hooks/useSocket';
import { getQueryClient } from '@/stores/queryCaches';
import { selectOwnProfileId, useSessionStore } from '@/stores/session';
import { getErrorMessage } from '@/utils/requestError';
import { showToast } from '@/utils/toast';
import type { UserSummary } from '@contract/common';
import type { Family } from '@contract/family';
import { MINUTE_MS } from '@contract/time';

export const FAMILY_KEY = ['family'];

/** Every profile sees the same family, so it is cached once, with the account holder. */
export function useFamily(
  options: { refetchOnMount?: 'always' } = {},
): UseQueryResult<Family> {
  return useQuery(
    {
      queryKey: FAMILY_KEY,
      queryFn: fetchFamily,
      staleTime: MINUTE_MS,
      ...options,
    },
    useAccountQueryClient(),
  );
}

export function useAccountQueryClient(): QueryClient {
  return getQueryClient(useSessionStore(selectOwnProfileId));
}

/** The profiles that this account can act as: the account holder, then the managed children. */
export function useFamilyProfiles(): UserSummary[] {
  const { data: family } = useFamily();
  return useMemo(
    () =>
      family
        ? [
            family.accountHolder,
            ...family.children.filter(child => child.isManaged),
          ]
        : [],
    [family],
  );
}

/** Not guarded: a profile whose token is stored can be opened offline. */
export function useSwitchProfile(
  onSwitched?: () => void,
): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: switchProfile,
    onSuccess: onSwitched,
    onError: error => showToast(getErrorMessage(error), 'error'),
  });
}

/** Fetched each time `isVisible` becomes true, and kept current while it is. */
export function useChildUnreadCounts(
  isVisible: boolean,
): Record<string, number | undefined> {
  const queryClient = useAccountQueryClient();
  const queryKey = ['familyUnread'];
  const invalidateCounts = () => queryClient.invalidateQueries({ queryKey });
  useSocketFrame('notification.new', invalidateCounts);
  useSocketFrame('message.new', invalidateCounts);
  const { data } = useQuery(
    {
      queryKey,
      queryFn: fetchFamilyUnread,
      enabled: isVisible,
      staleTime: 0,
    },
    queryClient,
  );
  return data?.countsByChildId ?? {};
}
