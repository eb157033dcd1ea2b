import { useEffect } from 'react';

import { clearChildSession } from '@/api/unauthorized';
import {
  FAMILY_KEY,
  useAccountQueryClient,
  useFamilyProfiles,
} from '@/hooks/family';
import { useOwnUser } from '@/hooks/users';
import { useSessionStore } from '@/stores/session';
import type { UserSummary } from '@contract/common';

const SUMMARY_FIELDS = ['displayName', 'role', 'color', 'avatarUrl'] as const;

/** Covers a profile that was handed over, or deleted on another device. */
function clearRemovedChildren(profiles: UserSummary[]): void {
  Object.keys(useSessionStore.getState().childTokens)
    .filter(childId => !profiles.some(profile => profile.id === childId))
    .forEach(clearChildSession);
}

/** Keeps the cached family and the stored child tokens in step with the server. */
export function useFamilySync(): void {
  const queryClient = useAccountQueryClient();
  const profiles = useFamilyProfiles();
  const { data: user } = useOwnUser();
  const isSummaryOutdated = profiles.some(
    profile =>
      profile.id === user?.id &&
      SUMMARY_FIELDS.some(field => profile[field] !== user[field]),
  );

  useEffect(() => {
    if (isSummaryOutdated) {
      queryClient.invalidateQueries({ queryKey: FAMILY_KEY });
    }
  }, [queryClient, isSummaryOutdated, user]);

  useEffect(() => {
    if (profiles.length > 0) {
      clearRemovedChildren(profiles);
    }
  }, [profiles]);

  // While a child acts, no provider subscribes this client to focus and reconnection.
  useEffect(() => {
    queryClient.mount();
    return () => queryClient.unmount();
  }, [queryClient]);
}
