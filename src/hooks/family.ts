import { useMemo } from 'react';
import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getFamily } from '@/api/family';
import { switchProfile } from '@/api/session';
import { getQueryClient } from '@/stores/queryCaches';
import { selectOwnProfileId, useSessionStore } from '@/stores/session';
import { getErrorMessage } from '@/utils/requestError';
import { showToast } from '@/utils/toast';
import type { UserSummary } from '@contract/common';
import type { Family } from '@contract/family';

export const FAMILY_KEY = ['family'];

/** Every profile sees the same family, so it is cached once, with the account holder. */
export function useFamily(): UseQueryResult<Family> {
  return useQuery(
    { queryKey: FAMILY_KEY, queryFn: getFamily },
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
export function useSwitchProfile(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: switchProfile,
    onError: error => showToast(getErrorMessage(error), 'error'),
  });
}
